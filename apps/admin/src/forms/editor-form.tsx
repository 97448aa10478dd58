import { Box, Button, Group, Stack, Text } from '@mantine/core';
import { labelOf, type Entry } from '@skingrade/contract/admin';
import { dequal } from 'dequal';
import { useEffect, useRef, type ReactNode } from 'react';
import { Link } from 'react-router';
import { FieldChanges } from '../ui/field-changes';
import { Notice } from '../ui/states';
import { LeaveGuard } from './leave-guard';
import type { Conflict, Editor } from './use-editor';

interface ConflictNoticeProps<Values extends Entry> {
  conflict: Conflict<Values>;
  form: Editor<Values>['form'];
}

function ConflictNotice<Values extends Entry>({ conflict, form }: ConflictNoticeProps<Values>) {
  if (conflict.kind === 'removed') {
    return (
      <Notice tone="caution" title="Another curator removed this while you were editing">
        Your typing is still here. Save to add it again, or leave to let it go.
      </Notice>
    );
  }
  const { before, theirs, clashes } = conflict;
  return (
    <Notice tone="caution" title="Another curator changed this while you were editing">
      <Stack gap="sm">
        Yours is not saved yet. Their changes, below, are now joined with yours. Check the form and save
        again.
        <FieldChanges before={before} after={theirs} />
        {clashes.map((field) => (
          <Group key={field} gap="sm">
            <span>
              You both changed <b>{labelOf(field)}</b>. The form holds{' '}
              {dequal(form.values[field], theirs[field]) ? 'theirs' : 'yours'}.
            </span>
            <Button
              size="xs"
              variant="default"
              aria-label={`Use theirs for ${labelOf(field)}`}
              onClick={() => form.setValues({ [field]: theirs[field] } as Partial<Values>)}
            >
              Use theirs
            </Button>
          </Group>
        ))}
      </Stack>
    </Notice>
  );
}

interface EditorFormProps<Values extends Entry> {
  editor: Editor<Values>;
  saveLabel: string;
  cancelTo?: string;
  children: ReactNode;
}

export function EditorForm<Values extends Entry>({
  editor,
  saveLabel,
  cancelTo,
  children,
}: EditorFormProps<Values>) {
  const { form, conflict, unsaved, failure } = editor;
  const notice = useRef<HTMLDivElement>(null);
  useEffect(() => notice.current?.focus(), [conflict]);

  const [error, ...more] = Object.values(form.errors) as string[];
  const refusal =
    failure?.message ?? (error && `${error}${more.length > 0 ? ` (and ${more.length} more)` : ''}`);

  return (
    <form {...editor.formProps}>
      <LeaveGuard unsaved={unsaved} />
      <Stack gap="lg">
        {conflict && (
          <Box ref={notice} tabIndex={-1} style={{ outline: 'none' }}>
            <ConflictNotice conflict={conflict} form={form} />
          </Box>
        )}
        {children}
        <Group className="save-bar" gap="sm">
          <Button type="submit" aria-busy={editor.pending}>
            {editor.pending ? 'Saving…' : saveLabel}
          </Button>
          {cancelTo && (
            <Button component={Link} to={cancelTo} variant="default">
              Cancel
            </Button>
          )}
          <Text size="sm" flex="1 1 12rem" role="status" c={refusal ? 'var(--bad)' : 'dimmed'}>
            {refusal ? `Not saved. ${refusal}` : unsaved && 'You have unsaved changes.'}
          </Text>
        </Group>
      </Stack>
    </form>
  );
}
