export type Download = {url: string; fileName: string; mimeType: 'application/pdf' | 'text/csv'};

export type DownloadedFile = {
  /** Hands the file to the user: through the share sheet on a phone, as a download in a browser. */
  offer: () => Promise<void>;
  /** Android's share sheet often has no Save. False if the user picks no folder. */
  saveToPhone?: () => Promise<boolean>;
};

export type Files = {download: (download: Download, token: string | undefined) => Promise<DownloadedFile>; clear: () => void};
