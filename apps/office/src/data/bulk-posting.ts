import { unwrap } from '@single-shift/api-client';
import type { CopyOrder, Language, TemplateInput } from '@single-shift/rules';
import { useQuery } from '@tanstack/react-query';
import { api, byId, once, sending } from './api.ts';
import { usePaged } from './use-paged.ts';

export interface Upload {
  /** Tells one pick of a file from the next, which may be the same file mended. */
  key: string;
  file: File;
}

export interface ImportHints {
  sheet?: string;
  map: string[];
}

export const importTemplateUrl = (language: Language) =>
  `/staff/postings/import/template.csv?language=${language}`;

export const importPostings = (
  file: File,
  query: ImportHints & { dryRun?: boolean; draft?: boolean },
) =>
  unwrap(
    api.POST('/staff/postings/import', {
      params: { query },
      headers: { 'content-type': 'application/octet-stream' },
      ...sending(file),
    }),
  );

export const useImportPreview = ({ key, file }: Upload, hints: ImportHints, language: Language) =>
  useQuery({
    queryKey: ['import-preview', key, hints, language],
    queryFn: () => importPostings(file, { ...hints, dryRun: true }),
    placeholderData: (earlier) => earlier,
    gcTime: 0,
  });

export const copyPosting = (id: string, body: CopyOrder, key: string) =>
  unwrap(api.POST('/staff/postings/{id}/copies', { ...byId(id), body, ...once(key) }));

export const useTemplates = () =>
  usePaged(['posting-templates'], (cursor) =>
    api.GET('/staff/posting-templates', { params: { query: { cursor, limit: 100 } } }),
  );

export const saveTemplate = (body: TemplateInput, key: string) =>
  unwrap(api.POST('/staff/posting-templates', { body, ...once(key) }));

export const deleteTemplate = (id: string) =>
  unwrap(api.DELETE('/staff/posting-templates/{id}', byId(id)));
