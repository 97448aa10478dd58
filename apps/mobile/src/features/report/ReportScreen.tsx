import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { usePremium } from '../../data/account/entitlement';
import { profile } from '../../data/profile';
import { DISCLAIMER } from '../../ui/disclaimer';
import { ForYourSkin } from '../../ui/grade/ForYourSkin';
import { UnrecognisedNames } from '../../ui/product/LabelReview';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Actives, Unscored } from './Actives';
import { Hero } from './Hero';
import { IngredientList } from './IngredientList';
import { LockedActives } from './LockedActives';
import { Regrade } from './Regrade';
import { MainActions, MoreActions } from './actions';
import { withReport, type ReportProps } from './withReport';

const cautionTitles = {
  pregnancy: 'Pregnant or planning to be?',
  irritation: 'May irritate',
  prescription: 'Prescription ingredient',
};

function ReportView({ report, locked }: ReportProps) {
  const navigation = useNavigation();
  const { id: gradeId, grade } = report;
  const sample = usePremium() === false && report.sample;
  // What stands below the first screenful is drawn a frame later.
  const whole = useDeferredValue(true, false);
  return (
    <Screen footer={<MainActions report={report} />}>
      <Hero report={report} locked={locked} sample={sample} />
      <Regrade report={report} locked={locked} />
      {locked ? (
        <LockedActives grade={grade} />
      ) : (
        <Actives
          grade={grade}
          onOpen={(activeId) => navigation.navigate('Receipts', { gradeId, activeId })}
        />
      )}
      {grade.cautions.length + grade.notes.length > 0 && (
        <Stack gap="sm">
          {grade.cautions.map(({ kind, text }) => (
            <Notice key={text} tone="caution" title={cautionTitles[kind]} text={text} />
          ))}
          {grade.notes.map((note) => (
            <Notice key={note} text={note} />
          ))}
        </Stack>
      )}
      {whole && <Details report={report} locked={locked} sample={sample} />}
    </Screen>
  );
}

function Details({ report, locked, sample }: ReportProps & { sample: boolean }) {
  const { grade, product } = report;
  const skin = profile.useValue();
  const unrecognised = grade.ingredients.flatMap(({ name, text }) => (name === null ? text : []));
  return (
    <>
      {skin && <ForYourSkin grade={grade} skin={skin} locked={locked} />}
      {!locked && <Unscored grade={grade} />}
      {!locked && grade.ingredients.length > 0 && <IngredientList grade={grade} />}
      {unrecognised.length > 0 && <UnrecognisedNames names={unrecognised} />}
      {sample && (
        <Notice
          tone="accent"
          text="This is your full sample report, and it stays open. Later free reports show the letter and the actives’ names."
        />
      )}
      <MoreActions report={report} />
      <Text variant="caption" color="muted">
        {product.credit !== null && `${product.credit}\n`}
        {DISCLAIMER}
      </Text>
    </>
  );
}

export const ReportScreen = withReport(ReportView);
