import { File, Paths } from 'expo-file-system';
import * as MailComposer from 'expo-mail-composer';

export interface MailMessage {
  recipients?: string[];
  subject: string;
  /** Plain text. */
  body: string;
  attachment?: { fileName: string; text: string };
}

export interface Mail {
  isAvailable(): Promise<boolean>;
  /** Resolves when the composer closes. Android does not report whether the mail was sent. */
  compose(message: MailMessage): Promise<void>;
}

function writeCacheFile(fileName: string, text: string): string {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  return file.uri;
}

export const expoMail: Mail = {
  isAvailable: () => MailComposer.isAvailableAsync(),
  async compose({ attachment, ...message }) {
    await MailComposer.composeAsync({
      ...message,
      isHtml: false,
      attachments: attachment && [writeCacheFile(attachment.fileName, attachment.text)],
    });
  },
};
