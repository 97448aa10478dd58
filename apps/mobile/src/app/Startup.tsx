import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import AppWindow from 'lucide-react-native/icons/app-window';
import DatabaseIcon from 'lucide-react-native/icons/database';
import { useEffect, useState, type ReactNode } from 'react';
import { openDatabase } from '../data/database/open';
import { DATABASE_NAME, layout } from '../data/layout';
import { storage } from '../platform/storage';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { EmptyState } from '../ui/states';

void SplashScreen.preventAutoHideAsync();

/** Shows its children once the fonts are in and the database is open, and otherwise says why not. */
export function Startup({ children }: { children: ReactNode }) {
  const [fontsLoaded, fontError] = useFonts({
    Figtree_400Regular,
    Figtree_600SemiBold,
    Newsreader_500Medium,
  });
  const [otherTab, setOtherTab] = useState<{ takeOver: () => void } | null>(null);
  const opening = useQuery({
    queryKey: ['startup'],
    staleTime: Infinity,
    gcTime: Infinity,
    queryFn: async () => {
      await storage.claim((takeOver) => setOtherTab({ takeOver }));
      await openDatabase(DATABASE_NAME, layout);
      return true;
    },
    refetchOnWindowFocus: false,
  });

  const ready = (fontsLoaded || fontError !== null) && (!opening.isPending || otherTab !== null);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  if (opening.isSuccess) return children;
  return (
    <Screen>
      {opening.isError ? (
        <EmptyState icon={DatabaseIcon} title="Your data could not be opened" text={opening.error.message} />
      ) : (
        <EmptyState
          icon={AppWindow}
          title="SkinGrade is open in another tab"
          text="One tab at a time keeps your data safe. Close the other one, or carry on here."
        >
          <Button label="Use it here" onPress={() => otherTab?.takeOver()} />
        </EmptyState>
      )}
    </Screen>
  );
}
