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
    detail: 'Scores, doses and studies',
    headline: 'See what really works',
    why: 'Premium opens this report, and all your others.',
  },
  {
    reason: 'quota',
    icon: InfinityIcon,
    title: 'Unlimited grades',
    detail: 'Your shelf, or the whole shop',
    headline: 'Keep on grading',
    why: `You have used this month’s ${FREE_GRADES_PER_MONTH} free grades. More come on the 1st, and what you typed is kept.`,
  },
  {
    reason: 'coach',
    icon: MessageCircle,
    title: 'The coach',
    detail: 'Answers from your own routine',
    headline: 'Ask your coach',
    why: 'The coach comes with Premium. It is educational, and never diagnoses.',
  },
  {
    reason: 'protocol',
    icon: CalendarHeart,
    title: 'Every protocol',
    detail: 'The glass-skin plan, day by day',
    headline: 'Follow the full plan',
    why: 'This protocol comes with Premium. It writes each day’s steps into your calendar.',
  },
] as const;

export type Reason = (typeof benefits)[number]['reason'];
