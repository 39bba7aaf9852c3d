import { create } from 'zustand';

export const useConnection = create(() => ({
  /** Whether our server answered the last attempt to reach it. */
  online: true,
  /** The server's clock less the phone's. */
  clockOffset: 0,
}));

export const useOnline = (): boolean => useConnection(({ online }) => online);
