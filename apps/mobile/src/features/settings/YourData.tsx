import { counted } from '@skingrade/core';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { rowsOf, type Backup } from '../../data/backup/backup';
import { chooseExport, exportData, importData } from '../../data/backup/transfer';
import { grades } from '../../data/grades';
import { checkIns, shelfItems } from '../../data/routine/tables';
import { useAccount } from '../../data/account/session';
import { deleteAllData } from '../../data/wipe';
import { Button } from '../../ui/Button';
import { formatDate } from '../../ui/format';
import { Notice } from '../../ui/Notice';
import { useOpenTab } from '../../ui/routes';
import { Confirm, Sheet } from '../../ui/Sheet';
import { showToast } from '../../ui/toast';
import { Setting, Settings } from './rows';

export function YourData() {
  const exporting = useMutation({ mutationFn: exportData });
  return (
    <Settings title="Your data">
      <Setting
        icon={Download}
        title="Export your data"
        detail="All of it, as one JSON file"
        busy={exporting.isPending}
        onPress={exporting.mutate}
      />
      <Import />
      <DeleteAll />
    </Settings>
  );
}

const contentsOf = (backup: Backup) =>
  `${counted(rowsOf(backup, grades).length, 'grade')}, ${counted(rowsOf(backup, shelfItems).length, 'shelf product')} and ${counted(rowsOf(backup, checkIns).length, 'check-in')}`;

function Import() {
  const openTab = useOpenTab();
  const choosing = useMutation({ mutationFn: chooseExport, gcTime: 0, meta: { showsOwnError: true } });
  const importing = useMutation({
    mutationFn: importData,
    gcTime: 0,
    onSuccess: () => {
      choosing.reset();
      openTab('Home');
      showToast('Your data is imported');
    },
  });
  const { data: backup, error } = choosing;
  return (
    <>
      <Setting
        icon={Upload}
        title="Import an export"
        detail="Replaces what is on this device"
        busy={choosing.isPending}
        onPress={choosing.mutate}
      />
      {error && (
        <Sheet title="Nothing was imported" onClose={choosing.reset}>
          <Notice tone="bad" text={error.message} />
          <Button kind="secondary" label="Back to Settings" onPress={choosing.reset} />
        </Sheet>
      )}
      {backup && (
        <Confirm
          title="Replace your data?"
          text={`This export of ${formatDate(new Date(backup.exportedAt))} holds ${contentsOf(backup)}. It takes the place of the grades, shelf, routine, check-ins and settings on this device, which cannot be undone.`}
          action="Replace my data"
          busy={importing.isPending}
          onConfirm={() => importing.mutate(backup)}
          onClose={choosing.reset}
        />
      )}
    </>
  );
}

function DeleteAll() {
  const openTab = useOpenTab();
  const account = useAccount();
  const [asking, setAsking] = useState(false);
  const erase = useMutation({
    mutationFn: deleteAllData,
    // Leaves Settings first, or the web app would come back to its address after the welcome.
    onMutate: () => {
      setAsking(false);
      openTab('Home');
    },
  });
  return (
    <>
      <Setting icon={Trash} tone="bad" title="Delete all data" onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          title="Delete all data?"
          text={`Your grades, shelf, routine, check-ins, coach messages and settings are erased from this device, and the reminder stops. This cannot be undone, so export first if you want a copy.${account ? ' You are signed out. Your account and its plan stay: delete those under Account.' : ''}`}
          action="Delete everything"
          onConfirm={erase.mutate}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
