import {files} from '../services/files';
import type {Download, DownloadedFile} from '../services/fileTypes';
import {useAppStore} from '../store';
import {inSession} from '../store/call';

export const useDownload = (): ((download: Download) => Promise<DownloadedFile>) => {
  const store = useAppStore();
  return download => inSession(store, token => files.download(download, token));
};
