/** The web build is handed out by the server that it talks to. */
export const serverAddress = location.origin;
