import type { Caller } from './caller.ts';

export const HEADER = [
  'タイトル',
  '会場',
  '職種',
  '勤務日',
  '開始',
  '終了',
  '休憩',
  '時給',
  '募集人数',
];

export const csv = (rows: unknown[][], delimiter = ',') =>
  rows.map((cells) => `${cells.join(delimiter)}\r\n`).join('');

/** A file of valid rows, each but for the cells that it names by their header. */
export function ordersAt(venue: string, ...rows: Record<string, string>[]) {
  const cells = [
    '披露宴サービス',
    venue,
    'ブライダル',
    '2027-01-09',
    '10:00',
    '17:00',
    '60',
    '1400',
    '3',
  ];
  const usual = Object.fromEntries(HEADER.map((header, index) => [header, cells[index]]));
  const headers = [...new Set([...HEADER, ...rows.flatMap((row) => Object.keys(row))])];
  return csv([
    headers,
    ...rows.map((row) => headers.map((header) => row[header] ?? usual[header])),
  ]);
}

export const sendFile = (staff: Caller, file: string | Uint8Array, query = '', headers = {}) =>
  staff.post(`/staff/postings/import?${query}`, file, {
    'content-type': 'application/octet-stream',
    ...headers,
  });
