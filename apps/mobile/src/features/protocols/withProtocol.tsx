import { useNavigation } from '@react-navigation/native';
import { findProtocol, type Protocol } from '@skingrade/core';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ComponentType } from 'react';
import { Button } from '../../ui/Button';
import { useParams } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';

/** A screen about the protocol that its address names. */
export const withProtocol = (Content: ComponentType<{ protocol: Protocol }>) =>
  function ProtocolRoute() {
    const navigation = useNavigation();
    const protocol = findProtocol(useParams<'Protocol'>().protocolId);
    if (protocol) return <Content key={protocol.id} protocol={protocol} />;
    return (
      <Screen>
        <EmptyState icon={BookOpen} title="No such protocol" text="The link may be mistyped or out of date.">
          <Button label="See all protocols" onPress={() => navigation.navigate('Protocols')} />
        </EmptyState>
      </Screen>
    );
  };
