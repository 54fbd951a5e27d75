import {ApiFailure, request} from './api';
import type {Files} from './fileTypes';

const held: string[] = [];

export const files: Files = {
  download: async ({url, fileName}, token) => {
    const blob = await request<Blob>({url, responseType: 'blob'}, token).catch(() => Promise.reject(new ApiFailure({code: 'download_failed'})));
    const href = URL.createObjectURL(blob);
    held.push(href);
    return {offer: async () => Object.assign(document.createElement('a'), {href, download: fileName}).click()};
  },
  clear: () => held.splice(0).forEach(href => URL.revokeObjectURL(href)),
};
