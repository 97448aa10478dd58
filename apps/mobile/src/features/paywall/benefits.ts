import { FREE_GRADES_PER_MONTH } from '@skingrade/core';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

/** What Premium gives. Each can be the reason why the Paywall opened, and then it leads. */
export const benefits = [
  {
    reason: 'report',
    icon: ReceiptText,
    title: 'Full reports',
    detail: 'The score, each dose and the studies',
    headline: 'See what is really working',
    why: 'This report is a summary. Premium opens it, and all the others that you have.',
  },
  {
    reason: 'quota',
    icon: InfinityIcon,
    title: 'Unlimited grades',
    detail: 'The whole shelf, or the whole shop',
    headline: 'Keep on grading',
    why: `You have used this month’s ${FREE_GRADES_PER_MONTH} free grades. More come on the 1st, and what you typed is kept.`,
  },
  {
    reason: 'coach',
    icon: MessageCircle,
    title: 'The coach',
    detail: 'Answers from your shelf and check-ins',
    headline: 'Ask about your own routine',
    why: 'The coach comes with Premium. It is educational, and never diagnoses.',
  },
  {
    reason: 'protocol',
    icon: CalendarHeart,
    title: 'Every protocol',
    detail: 'The glass-skin plan, day by day',
    headline: 'Follow the whole protocol',
    why: 'This protocol comes with Premium. It writes each day’s steps into your calendar.',
  },
] as const;

export type Reason = (typeof benefits)[number]['reason'];
