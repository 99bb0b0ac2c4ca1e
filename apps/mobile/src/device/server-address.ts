const address = process.env.EXPO_PUBLIC_SERVER_URL;
if (!address) throw new Error('Set EXPO_PUBLIC_SERVER_URL to the address of your server.');

export const serverAddress: string = address.replace(/\/$/, '');
