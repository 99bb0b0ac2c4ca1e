import { StyleSheet, View } from 'react-native';
import Video from 'react-native-video';
import { radius } from '../ui/theme';

interface Props {
  uri: string;
  paused: boolean;
  onProgress: (seconds: number) => void;
  onEnd: () => void;
  onError: () => void;
}

/** It has no controls of its own, so there is nothing to seek with. */
export const VideoPlayer = ({ uri, onProgress, ...player }: Props) => (
  <View style={styles.frame}>
    <Video
      {...player}
      source={{ uri }}
      resizeMode="contain"
      ignoreSilentSwitch="obey"
      onProgress={({ currentTime }: { currentTime: number }) => onProgress(currentTime)}
      style={StyleSheet.absoluteFill}
    />
  </View>
);

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: '#000',
  },
});
