import { ApiError, type Problem, unwrap } from '@single-shift/api-client';
import type { DocType, PhotoSide } from '@single-shift/rules';
import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { serverAddress } from '../device/server-address';
import { api, requestHeaders } from './api';

export const useIdentity = () =>
  useQuery({ queryKey: ['identity'], queryFn: () => unwrap(api.GET('/identity')) });

export const useSubmitIdentity = () =>
  useMutation({
    mutationFn: (docType: DocType) => unwrap(api.POST('/identity', { body: { docType } })),
  });

const UPLOAD_TIMEOUT_MS = 120_000;

/** XMLHttpRequest, because fetch tells nothing of an upload's progress. */
const put = (url: string, file: Blob, onProgress: (fraction: number) => void) =>
  new Promise<void>((resolve, reject) => {
    const request = Object.assign(new XMLHttpRequest(), { timeout: UPLOAD_TIMEOUT_MS });
    request.open('PUT', url);
    request.responseType = 'json';
    for (const header of Object.entries({ ...requestHeaders(), 'content-type': 'image/jpeg' }))
      request.setRequestHeader(...header);
    request.upload.addEventListener('progress', ({ loaded, total }) => onProgress(loaded / total));
    request.addEventListener('loadend', () => {
      const problem = request.response as Problem | null;
      if (request.status === 200) resolve();
      else reject(problem?.code ? new ApiError(problem) : new Error('The upload failed'));
    });
    request.send(file);
  });

export function useUploadPhoto(docType: DocType, side: PhotoSide) {
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    mutationKey: ['photo'],
    async mutationFn(uri: string) {
      setProgress(0);
      const { urls } = await unwrap(api.POST('/identity/uploads', { body: { docType } }));
      // Only the path is taken: behind a proxy, the server may not know its public address.
      const { pathname } = new URL(urls[side] ?? '');
      await put(serverAddress + pathname, await (await fetch(uri)).blob(), setProgress);
    },
  });
  return { upload, progress };
}

export const useIsUploading = (): boolean => useIsMutating({ mutationKey: ['photo'] }) > 0;
