export const ORIGINATOR = {
  clientCode: '12345',
  clientName: 'ヒトヒハイゼン（カ',
  bankCode: '0001',
  branchCode: '001',
  type: 'ordinary',
  number: '1111111',
  lineEnd: 'crlf',
} as const;

/** Reads a 総合振込 file as a bank would, by byte offsets, with none of the product's code. */
export function readZengin(bytes: Buffer, lineEnd = '\r\n') {
  const stride = 120 + lineEnd.length;
  if (bytes.length % stride !== 0) throw new Error(`${bytes.length} bytes are not whole records`);
  const records = Array.from({ length: bytes.length / stride }, (_, index) => {
    const record = bytes.subarray(index * stride, (index + 1) * stride);
    if (record.subarray(120).toString() !== lineEnd)
      throw new Error(`Record ${index} is not 120 bytes`);
    const text = new TextDecoder('shift_jis', { fatal: true }).decode(record.subarray(0, 120));
    if (!/^[0-9A-Z ().\-ｱ-ﾟ]{120}$/.test(text))
      throw new Error(`Record ${index} has a character that banks refuse`);
    return (offset: number, length: number) => text.slice(offset, offset + length).trimEnd();
  });
  const [header, trailer] = [records[0], records.at(-2)];
  if (!header || !trailer || !/^12*89$/.test(records.map((field) => field(0, 1)).join('')))
    throw new Error('The records are out of order');

  const transfers = records.slice(1, -2).map((field) => ({
    bank: field(1, 4),
    bankName: field(5, 15),
    branch: field(20, 3),
    type: field(42, 1),
    number: field(43, 7),
    holder: field(50, 30),
    yen: Number(field(80, 10)),
  }));
  const totalYen = transfers.reduce((sum, { yen }) => sum + yen, 0);
  if (Number(trailer(1, 6)) !== transfers.length || Number(trailer(7, 12)) !== totalYen)
    throw new Error('The trailer disagrees');
  return {
    kind: header(1, 2),
    client: header(4, 10),
    name: header(14, 40),
    day: header(54, 4),
    account: header(95, 8),
    transfers,
    totalYen,
  };
}
