import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const FIRST_ROWS = 8;
const MORE_ROWS = 100;

export interface TableProps {
  label: string;
  /** The first is over the names. */
  headers: string[];
  /** Each is worded only once it shows, as there may be thousands. */
  rows: (() => { id: string; name: string; note?: string; cells: (string | number)[] })[];
}

export function Table({ label, headers, rows }: TableProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [shown, setShown] = useState(FIRST_ROWS);
  const hairline = { borderTopWidth: 1, borderTopColor: colors.hairline };
  return (
    <Card style={styles.card}>
      <View role="table" aria-label={label}>
        <Row role="row" style={styles.row}>
          {headers.map((header, column) => (
            <Text
              key={header}
              role="columnheader"
              variant="chip"
              ink="secondary"
              style={column === 0 ? styles.name : styles.figure}
            >
              {header}
            </Text>
          ))}
        </Row>
        {rows
          .slice(0, shown)
          .map((word) => word())
          .map(({ id, name, note, cells }) => (
            <Row key={id} role="row" style={[styles.row, hairline]}>
              <View role="rowheader" style={styles.name}>
                <Text variant="label">{name}</Text>
                {!!note && <Text variant="secondary">{note}</Text>}
              </View>
              {cells.map((cell, column) => (
                <Text key={column} role="cell" variant="secondary" ink="text" style={styles.figure}>
                  {cell}
                </Text>
              ))}
            </Row>
          ))}
      </View>
      {rows.length > shown && (
        <Button
          kind="plain"
          size="small"
          label={t('reports.showMore', { count: rows.length - shown })}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  name: { flex: 1.4, minWidth: 0 },
  figure: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
