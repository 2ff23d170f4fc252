import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useLayout } from '../../theme/useLayout';
import { IconButton } from '../Button';
import { Card } from '../Card';
import { Column, Row } from '../layout';
import { Sheet, type SheetProps } from '../Sheet';
import { Heading, Text } from '../Text';
import type { TableProps } from './columns';
import { DeskRows } from './DeskRows';
import { PhoneCards } from './PhoneCards';

const DETAIL_WIDTH = 320;
/** In a narrower window the detail would squeeze the columns, so it is a sheet. */
const DETAIL_BESIDE_FROM = 1280;

type Detail = Pick<SheetProps, 'title' | 'subtitle' | 'onClose' | 'children'>;

function DetailCard({ title, subtitle, onClose, children }: Detail): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={{ width: DETAIL_WIDTH }} testID="table-detail">
      <Row align="flex-start">
        <Column grow gap="none" aria-live="polite">
          <Heading level={2} variant="rowTitle">
            {title}
          </Heading>
          {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
        </Column>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
      {children}
    </Card>
  );
}

/** A list as a table at a desk, and as cards on a phone. It goes in a `Screen`, and takes thousands of rows. */
export function DataTable<Item extends { id: string }>({
  detail,
  ...table
}: TableProps<Item> & { detail?: Detail }): ReactElement {
  const { isPhone } = useLayout();
  const isBeside = useWindowDimensions().width >= DETAIL_BESIDE_FROM;
  return (
    <Row gap="md" align="flex-start">
      <Column grow>{isPhone ? <PhoneCards {...table} /> : <DeskRows {...table} />}</Column>
      {detail && (isBeside ? <DetailCard {...detail} /> : <Sheet {...detail} />)}
    </Row>
  );
}
