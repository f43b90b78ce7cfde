import { formatDate } from '@vos/domain/values/date-format';
import type { Context } from '../../../context';
import { findCertificate } from './find-certificate';
import { renderCertificate } from './render-certificate';
import { CERTIFICATE_STRINGS } from './strings';

export async function mailCertificate({ db, mailer }: Context, purchaseId: string): Promise<void> {
  if (!mailer) return;
  const certificate = await findCertificate(db, purchaseId);
  if (!certificate?.owner.email) return;

  const { number, purchase, vehicle } = certificate;
  const { email, language } = certificate.owner;
  const strings = CERTIFICATE_STRINGS[language];
  const { fileName, content } = await renderCertificate(certificate);

  await mailer.sendMail({
    to: email,
    subject: `${strings.title} ${number}`,
    text: strings.formatMail(
      vehicle.model,
      formatDate(purchase.startsOn, language),
      formatDate(purchase.endsOn, language),
    ),
    attachments: [{ filename: fileName, contentType: 'application/pdf', content }],
  });
}
