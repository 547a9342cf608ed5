import dayjs from 'dayjs';
import 'dayjs/locale/ja';
import relativeTime from 'dayjs/plugin/relativeTime';
import { language } from '../i18n';

dayjs.extend(relativeTime);
dayjs.locale(language);

/** "3 hours ago". A phone whose clock runs behind never says "in 2 minutes". */
export function timeAgo(time: string): string {
  return dayjs(Math.min(Date.parse(time), Date.now())).fromNow();
}
