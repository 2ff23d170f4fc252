import { readPoint, readRadius, type TypedBranch } from '@gig/core/branches/form';
import { splitPoint, type TypedPoint } from '@gig/core/branches/position';
import { DEFAULT_RADIUS_M } from '@gig/core/branches/schemas';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Field } from '../../components/form/Field';
import { TextField } from '../../components/form/fields';
import { Input } from '../../components/form/Input';
import type { Form } from '../../components/form/useForm';
import { Column, Halves } from '../../components/layout';
import { Text } from '../../components/Text';
import { radius } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { FenceDrawing } from './FenceDrawing';
import { FenceMap } from './FenceMap';
import { PREVIEW_HEIGHT } from './fenceView';

/** About 10 cm. */
const PIN_DECIMALS = 6;

function setPoint(form: Form<TypedBranch>, { lat, lng }: TypedPoint): void {
  form.setValue('lat', lat, { shouldDirty: true, shouldValidate: true });
  form.setValue('lng', lng, { shouldDirty: true, shouldValidate: true });
}

function DegreesField({
  form,
  name,
  label,
}: {
  form: Form<TypedBranch>;
  name: keyof TypedPoint;
  label: string;
}): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });

  // A position that is being typed is split only once it is finished, or its last digits would land in the wrong field.
  function take(typed: string, isFinished: boolean): void {
    const point = isFinished && splitPoint(typed);
    if (point) setPoint(form, point);
    else onChange(typed);
  }

  return (
    <Field label={label} error={error?.message}>
      <Input
        ref={ref}
        label={label}
        invalid={!!error}
        value={value}
        onChangeText={(typed) => take(typed, Math.abs(typed.length - value.length) > 1)}
        onBlur={() => take(value, true)}
        onSubmitEditing={form.submit}
        // Number pads lack the minus sign on iOS, and drop the comma of a pasted pair on Android.
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
        autoCorrect={false}
      />
    </Field>
  );
}

/** The pin and the circle. The drawing covers the map until that has tiles, so without any the form is still whole. */
export function FenceFields({ form }: { form: Form<TypedBranch> }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [hasTiles, setHasTiles] = useState(false);
  const [lat, lng, typedRadius] = useWatch({ control: form.control, name: ['lat', 'lng', 'radiusM'] });
  const fence = { point: readPoint({ lat, lng }), radiusM: readRadius(typedRadius) ?? DEFAULT_RADIUS_M };

  return (
    <>
      <Column gap="xs">
        <View style={[styles.preview, { borderColor: colors.hairline }]}>
          <View aria-hidden={!hasTiles} style={StyleSheet.absoluteFill}>
            <FenceMap
              {...fence}
              onTilesLoaded={() => setHasTiles(true)}
              onPin={(pin) =>
                setPoint(form, { lat: pin.lat.toFixed(PIN_DECIMALS), lng: pin.lng.toFixed(PIN_DECIMALS) })
              }
            />
          </View>
          {!hasTiles && <FenceDrawing {...fence} />}
        </View>
        {hasTiles && <Text variant="secondary">{t('branches.mapHelp')}</Text>}
      </Column>
      <Column gap="xs">
        <Halves>
          <DegreesField form={form} name="lat" label={t('branches.latitude')} />
          <DegreesField form={form} name="lng" label={t('branches.longitude')} />
        </Halves>
        <Text variant="secondary">{t('branches.pasteHelp')}</Text>
      </Column>
      <TextField
        form={form}
        name="radiusM"
        label={t('branches.radius')}
        help={t('branches.radiusHelp')}
        inputMode="numeric"
      />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { height: PREVIEW_HEIGHT, borderRadius: radius.listCard, borderWidth: 1, overflow: 'hidden' },
});
