import { styleText } from 'node:util';
import { toString as renderQrCode } from 'qrcode';

import { getLoopbackUrl, phoneAppUrl, ports } from './addresses';

export async function printBanner(): Promise<void> {
  // The terminal renderer sets its own colours, so the code scans on a light or a dark theme.
  const qrCode = await renderQrCode(
    phoneAppUrl,
    process.stdout.isTTY ? { type: 'terminal', small: true } : { type: 'utf8' },
  );

  console.log(`
${styleText('bold', 'Riskdeck is running.')} Scan this code to open it in Expo Go, on the same network.

${qrCode}
  Phone            ${phoneAppUrl}
  Browser preview  ${getLoopbackUrl(ports.PREVIEW_PORT)}
  Email inbox      ${getLoopbackUrl(ports.INBOX_PORT)}
  API              ${getLoopbackUrl(ports.API_PORT)}

${styleText('bold', 'Test logins.')} The sign-in code appears below and in the inbox.
  alex@example.com   Start here: owns a weekly review and is the last to submit
  priya@example.com  Facilitated the board review
  sam@example.com    Has submitted in Alex’s review, and has invited Alex to another
  Any other address makes a new, empty account.

Press Ctrl-C to stop.
`);
}
