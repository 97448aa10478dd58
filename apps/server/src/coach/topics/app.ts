import {
  COACH_LIMITS,
  GRADE_BANDS,
  MEAN_LIMITS,
  PERIOD_DAYS,
  TIER_EXPLANATIONS,
  TITRATION_LEVELS,
} from '@skingrade/core';
import type { Topic } from './types';

const bands = GRADE_BANDS.filter(({ from }) => from > 0)
  .map(({ letter, from }) => `${letter} from ${from}`)
  .join(', ');

/** SkinGrade itself, and the coach. */
export const APP: Topic[] = [
  {
    id: 'grading',
    title: 'How does grading work?',
    cues: `grade score rating letter grade|score+calculated|work|mean|decided|based|safe f+mean|unsafe|bad
      grading letters+come|decide|work|mean|assign|pick scoring algorithm criteria grade|letter+safe`,
    answer: `A grade says whether a product’s actives are dosed to work, not whether it is safe or pleasant. Each active is scored against the range that studies support, those with stronger evidence count for more, and the average out of 100 gives the letter: ${bands}, and F below that.`,
  },
  {
    id: 'statuses',
    title: 'What do under-dosed and decorative mean?',
    cues: 'decorative underdosed under_dosed unstable dose_unknown fairy|pixie|angel_dust label_appeal',
    answer:
      '“Working” means at or above the lowest dose shown to work, and “under-dosed” below it. “Decorative” is under a quarter of that dose: there for the label. “Unstable” means that the formula may not keep the active intact, and “dose unknown” that the list gives no clue.',
  },
  {
    id: 'estimates',
    title: 'How do you estimate a dose?',
    cues: `estimate accurate accuracy guess reliable how_know+percent|percentage|concentration|dose|much
      not+disclose|say|state|list+percentage|concentration
      how+know|tell|work_out+how_much|percentage+product|brand|label how+tell|know+how_much
      percent|percentage+know|guess|work_out+bottle|label|listed|printed range+why|wide|percent
      how_much_active`,
    answer:
      'A percentage on the label always wins. Otherwise SkinGrade estimates the dose from the active’s place in the list, its side of the 1% line and how much makers usually use. That can be off by a factor of two or more, so each receipt shows a range.',
  },
  {
    id: 'evidence',
    title: 'What are evidence tiers?',
    cues: `tier receipts sources citations evidence+level|mean|where
      research|studies|information|info+from|where|based
      research|science|studies|trials+based|behind|back|use|cite+app|grades|skingrade|ratings peer_reviewed
      references evidence+rank|rate|judge|tier`,
    answer: `Each active has an evidence tier, and its receipt lists the studies. ${Object.values(TIER_EXPLANATIONS).join(' ')}`,
  },
  {
    id: 'no-grade',
    title: 'Why does a product have no graded actives?',
    cues: `no_grade|graded not_graded ungraded grade_none without_grade not+get_grade|score|letter`,
    answer:
      '“No graded actives” means that the list has none of the ingredients that SkinGrade scores, or has them only as helpers. It is not a bad mark: many good cleansers, moisturisers and sunscreens have none.',
  },
  {
    id: 'dupes',
    title: 'How do I find a cheaper dupe?',
    cues: `dupe cheaper cheaper+alternative|version|option similar_product knockoff
      alternative|version+budget|affordable less_expensive substitute copycat lookalike
      alternative+cheap|price|cost same+lower_price less_money
      twin|copy|clone|equivalent+serum|cream|cheap|afford|product`,
    answer:
      'Open a product’s report and choose Find dupes. You get products with a similar profile of working actives, a grade at least as good and a lower price per ml. A dupe matches the actives, so its texture and scent may differ.',
  },
  {
    id: 'titration',
    title: 'How does the titration plan work?',
    cues: 'titration titrate ramp|step|build_up+plan|thing|feature|system|schedule+work|explain',
    answer: `Titration builds a retinoid up slowly, through ${TITRATION_LEVELS.join(', ')} nights a week. Every ${PERIOD_DAYS} days it looks at your check-ins: average irritation of ${MEAN_LIMITS.up} or less steps up, over ${MEAN_LIMITS.hold} steps down, and anything between holds. The schedule is a common convention rather than a tested one.`,
  },
  {
    id: 'check-ins',
    title: 'What are check-ins and streaks for?',
    cues: `checkin streak log_skin track+progress|skin reminder log|logging+daily|why|point|every_day
      ask|asks+every_day|daily+why forgot|missed+checkin`,
    answer:
      'A daily check-in records irritation, breakouts and dryness, which steers your titration plan and lets me see trends. The streak counts days in a row with a check-in and your routine done, and a missed day resets it. You can set a reminder in Settings.',
  },
  {
    id: 'adding-products',
    title: 'How do I add a product?',
    cues: `scan barcode add+shelf paste photo+label how_add_product add+product+app
      add|put|get|enter|upload|import+app|shelf+new|cream|serum|product camera+label|ingredients
      how_add_cleanser|serum|moisturiser|sunscreen|toner scanner paste+list|ingredients`,
    answer:
      'On the Grade tab, scan the barcode, photograph the label or paste the list, then choose Add to shelf on the report. The Shelf tab also takes a product without a grade. Once it is there, you can ask me about it by name.',
  },
  {
    id: 'privacy',
    title: 'What happens to my messages and data?',
    cues: `privacy private data messages+stored|saved|store|save|read|keep chat+history|saved|stored|delete
      chat|conversation|messages+read|see|private|who sell|share|sold|shared+info|information|details|messages
      anyone|anybody|someone+read|see+else|chat|messages confidential gdpr delete+history|account|chat
      tracking delete+said|typed|wrote`,
    answer:
      'Each message goes to the server with a summary of your shelf, routine and recent check-in scores. The server answers and keeps neither: it only counts your messages. The conversation stays on your device, and you can clear it at any time.',
  },
  {
    id: 'premium',
    title: 'What does Premium include?',
    cues: `subscription subscribe unsubscribe cancel_subscription|plan|premium|membership refund paywall
      premium+plan|include|cost|free|app renews much|cost|price+premium|subscription`,
    answer:
      'Premium gives you unlimited grades, full reports with their receipts, every protocol and me. A plan does not renew, so there is nothing to cancel. Settings shows when yours ends.',
  },
  {
    id: 'coach',
    title: 'What can you help with?',
    cues: `what_ask who_coach bot robot ai chatgpt real_person human how_many_messages|questions
      message_limit who_made how_work+app|coach
      talking|speaking|chatting+person|human|machine|someone|computer help+questions|things+kind|sort
      capabilities how_use_app`,
    answer: `I am SkinGrade’s coach: a program that answers from written topics and your own shelf, not a person or a doctor. Ask me what to use tonight, whether two products go together, why one got its grade, or about any active. You have ${COACH_LIMITS.messagesPerDay} messages a day.`,
  },
];
