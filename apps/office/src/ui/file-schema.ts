import { failing } from '@single-shift/rules';
import { z } from 'zod';

/** A file that was picked in a browser, refused for its size before any of it is sent. */
export const pickedFile = (megabytes: number) =>
  z
    .custom<File>((picked) => picked !== undefined, {
      ...failing({ code: 'required' }),
      abort: true,
    })
    .refine(
      ({ size }) => size <= megabytes * 1024 * 1024,
      failing({ code: 'file_too_large', megabytes }),
    );
