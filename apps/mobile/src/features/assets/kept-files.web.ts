import type * as phone from './kept-files';

// A browser keeps no member's files: what it downloads goes to the person's own folders.

export const canKeepFiles: boolean = false;
export const findKept: typeof phone.findKept = () => undefined;
export const useKept: typeof phone.useKept = () => undefined;
export const keepFile: typeof phone.keepFile = () => Promise.resolve();
export const removeKept: typeof phone.removeKept = () => undefined;
export const readKept: typeof phone.readKept = () => new Uint8Array();
export const wipeDownloadsAtSignOut: typeof phone.wipeDownloadsAtSignOut = () => undefined;
