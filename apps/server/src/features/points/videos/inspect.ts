import { invalidField } from '../../../platform/problem.ts';

function unreadable(): never {
  throw invalidField('video', { code: 'not_a_video' });
}

/** A video's whole seconds, if it is of the one kind that every phone and browser plays. */
export async function playableSeconds(file: Buffer): Promise<number> {
  // Loaded here, since most processes never see an upload.
  const { BufferSource, Input, MP4, QTFF } = await import('mediabunny');
  using input = new Input({ source: new BufferSource(file), formats: [MP4, QTFF] });
  const track = (await input.getPrimaryVideoTrack().catch(unreadable)) ?? unreadable();
  if ((await track.getCodec()) !== 'avc') throw invalidField('video', { code: 'not_h264' });

  const seconds = await input.computeDuration().catch(unreadable);
  // A file cut short still states its whole length.
  const statedSeconds = (await input.getDurationFromMetadata()) ?? seconds;
  return seconds >= 1 && statedSeconds - seconds < 1 ? Math.floor(seconds) : unreadable();
}
