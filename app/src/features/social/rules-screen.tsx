import {
  mdiBullhornOutline,
  mdiHandshakeOutline,
  mdiMapMarkerOffOutline,
  mdiScaleBalance,
} from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactRow } from '@/features/accounts/contact-row.tsx';
import { Banner } from '@/ui/banner.tsx';
import { Card } from '@/ui/card.tsx';
import { Header } from '@/ui/header.tsx';
import { IconDisc } from '@/ui/icon-disc.tsx';
import { Column, Row } from '@/ui/layout.tsx';
import { RowGroup } from '@/ui/row-group.tsx';
import { Screen } from '@/ui/screen.tsx';
import { ScrollBody } from '@/ui/scroll-body.tsx';
import { Text } from '@/ui/text.tsx';
import { COMMUNITY_RULES } from './use-require-rules.ts';

const RULE_ICONS = {
  respect: mdiHandshakeOutline,
  law: mdiScaleBalance,
  privacy: mdiMapMarkerOffOutline,
  spam: mdiBullhornOutline,
};

export function RulesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('social.rules.title')} />}>
      <ScrollBody>
        {COMMUNITY_RULES.map((rule) => (
          <Card key={rule}>
            <Row gap="md">
              <IconDisc icon={RULE_ICONS[rule]} />
              <Column fill>
                <Text>{t(`social.rules.items.${rule}`)}</Text>
              </Column>
            </Row>
          </Card>
        ))}
        <Banner message={t('social.rules.enforcement')} />
        <RowGroup>
          <ContactRow />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
