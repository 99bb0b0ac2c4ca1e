import { useEffect, useEffectEvent, useRef } from 'react';
import type { ScannerProps } from './code-scanner';

const LOOK_EVERY_MS = 200;

/** Expo's own web reader loads from a CDN. */
async function watch(video: HTMLVideoElement, signal: AbortSignal, onScan: (text: string) => void) {
  const { default: readQr } = await import('jsqr');
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment' },
  });
  video.srcObject = stream;
  while (!signal.aborted) {
    const { videoWidth: width, videoHeight: height } = video;
    const frame =
      width > 0 &&
      Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
    if (frame) {
      frame.drawImage(video, 0, 0);
      const found = readQr(frame.getImageData(0, 0, width, height).data, width, height);
      if (found?.data) onScan(found.data);
    }
    await new Promise((resolve) => setTimeout(resolve, LOOK_EVERY_MS));
  }
  for (const track of stream.getTracks()) track.stop();
}

export function CodeScanner({ onScan, onUnavailable }: ScannerProps) {
  const video = useRef<HTMLVideoElement>(null);
  const report = useEffectEvent(onScan);
  const giveUp = useEffectEvent(onUnavailable);
  useEffect(() => {
    const watching = new AbortController();
    if (video.current)
      watch(video.current, watching.signal, (text) => report(text)).catch(() => giveUp());
    return () => watching.abort();
  }, []);
  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{ width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
