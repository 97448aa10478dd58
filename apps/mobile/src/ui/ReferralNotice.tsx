import { PURGE_LABELS, type SkinReferral } from '@skingrade/core';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { Notice } from './Notice';
import { formatDay } from './routine-format';

export function ReferralNotice({ referral }: { referral: SkinReferral | null }) {
  return (
    referral && (
      <Notice
        tone="bad"
        icon={Stethoscope}
        title={PURGE_LABELS.referral}
        text={`${formatDay(referral.date)}: ${referral.reason} SkinGrade cannot tell what is causing it.`}
      />
    )
  );
}
