import type { MailMessage } from '../services/mail';
import { useServices } from '../services/ServicesContext';
import { useConfirm } from './overlay/Dialog';
import { showToast } from './Toast';

interface CopyOffer {
  /** Follows the title "No mail account". */
  message: string;
  label: string;
  text: string;
}

export const MAIL_FAILURE_MESSAGE = 'Your mail app didn’t open.';

/** Returns a function that opens the mail composer or, without a mail account, offers to copy. */
export function useComposeMail() {
  const services = useServices();
  const confirmAction = useConfirm();
  return async (mailMessage: MailMessage, { message, label, text }: CopyOffer): Promise<void> => {
    if (await services.mail.isAvailable()) return services.mail.compose(mailMessage);
    if (await confirmAction({ title: 'No mail account', message, confirmLabel: label })) {
      await services.copyText(text);
      showToast('Copied');
    }
  };
}
