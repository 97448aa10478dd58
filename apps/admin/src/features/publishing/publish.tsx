import { Anchor, Button, Group, List, Stack, Text, Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import { unwrap } from '@skingrade/contract';
import {
  nameOf,
  problemsOf,
  publicationFormSchema,
  type Draft,
  type Problem,
} from '@skingrade/contract/admin';
import { counted } from '@skingrade/core';
import { CircleCheck } from 'lucide-react';
import { useMemo } from 'react';
import { Link, useNavigate } from 'react-router';
import { api, queryClient } from '../../data/api';
import { discardDraft, editDraft, useDraft, type OpenDraft } from '../../data/draft';
import { checkWith } from '../../forms/errors';
import { LeaveGuard } from '../../forms/leave-guard';
import { useSubmit } from '../../forms/use-submit';
import { ConfirmButton } from '../../ui/confirm';
import { formatMoment } from '../../ui/format';
import { Card, Page } from '../../ui/page';
import { SAVED } from '../../ui/listing';
import { editorPath, SECTION_PAGES } from '../../ui/sections';
import { Empty, Failure, Loaded, Notice } from '../../ui/states';
import { toast } from '../../ui/toast';
import { ChangeList } from './change-list';
import { GradePreviewCard } from './grade-preview';

function ChangeActions({ entry: { editedBy, editedAt, ...change } }: { entry: Draft['changes'][number] }) {
  const name = nameOf(change);
  return (
    <Group gap={4}>
      <Text size="sm" c="dimmed" mr="xs" w={{ base: '100%', sm: 'auto' }}>
        {editedBy ?? 'A new release'}, {formatMoment(editedAt)}
      </Text>
      {change.after && (
        <Button
          component={Link}
          to={editorPath(change.section, change.key)}
          variant="subtle"
          size="xs"
          aria-label={`Edit ${name}`}
        >
          Edit
        </Button>
      )}
      <ConfirmButton
        variant="subtle"
        size="xs"
        color="red"
        aria-label={`Undo ${name}`}
        question={`Undo the change to ${name}?`}
        consequence="The draft goes back to what is published for it."
        answer="Undo"
        action={() => editDraft([{ ...change, before: change.after, after: change.before }])}
      >
        Undo
      </ConfirmButton>
    </Group>
  );
}

function Problems({ problems }: { problems: Problem[] }) {
  return (
    <Notice tone="bad" title="Mend these before you publish">
      <List size="sm">
        {problems.map(({ section, key, message }, index) => (
          <List.Item key={index}>
            <Anchor component={Link} to={editorPath(section, key)} inherit>
              {key || SECTION_PAGES[section].title}
            </Anchor>
            : {message}
          </List.Item>
        ))}
      </List>
    </Notice>
  );
}

function Review({ draft }: { draft: OpenDraft }) {
  const { changes, fingerprint, published, reference } = draft;
  const problems = useMemo(() => problemsOf(reference), [reference]);
  const navigate = useNavigate();
  const form = useForm({ initialValues: { note: '' }, validate: checkWith(publicationFormSchema) });
  const { formProps, pending, failure } = useSubmit(form, async ({ note }) => {
    try {
      const { number, version } = await unwrap(api.publishDraft({ body: { fingerprint, note } }));
      toast(`Version ${version} is published.`);
      await navigate(`/versions/${number}`, SAVED);
    } finally {
      void queryClient.invalidateQueries();
    }
  });

  if (changes.length === 0) {
    return (
      <>
        <Failure error={failure} />
        <Empty
          icon={CircleCheck}
          title="Nothing to publish"
          action={
            <Button component={Link} to="/actives" variant="default">
              Edit the actives
            </Button>
          }
        >
          The draft is the same as version {published.version}, which the app is using.
        </Empty>
      </>
    );
  }
  return (
    <>
      <LeaveGuard unsaved={form.values.note.trim() !== ''} />
      {problems.length > 0 && <Problems problems={problems} />}
      <Card
        title={`${counted(changes.length, 'change')} since ${published.version}`}
        actions={
          <ConfirmButton
            variant="light"
            color="red"
            question="Discard the whole draft?"
            consequence={`${counted(changes.length, 'change')} will be lost, whoever made them.`}
            answer="Discard"
            action={() => discardDraft(fingerprint)}
          >
            Discard all
          </ConfirmButton>
        }
      >
        <ChangeList changes={changes} aside={(change) => <ChangeActions entry={change} />} />
      </Card>
      {problems.length === 0 && (
        <>
          <GradePreviewCard fingerprint={fingerprint} />
          <Card
            title="Publish"
            lead="The catalog is re-graded, and the app offers to re-grade saved reports. You can roll back later."
          >
            <form {...formProps}>
              <Stack>
                <Textarea
                  label="What changed, and why"
                  autosize
                  minRows={2}
                  {...form.getInputProps('note')}
                />
                <Failure error={failure} />
                <Button type="submit" mr="auto" aria-busy={pending}>
                  {pending ? 'Publishing…' : `Publish ${counted(changes.length, 'change')}`}
                </Button>
              </Stack>
            </form>
          </Card>
        </>
      )}
    </>
  );
}

export function PublishPage() {
  return (
    <Page
      title="Review and publish"
      lead="All curators share one draft. Nothing in it reaches the app until it is published."
    >
      <Loaded query={useDraft()} fresh>
        {(draft) => <Review draft={draft} />}
      </Loaded>
    </Page>
  );
}
