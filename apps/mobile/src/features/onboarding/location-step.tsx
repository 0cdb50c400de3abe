import { api, type City, snapToGrid, toNear } from '@hereabouts/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { MapArt } from '../../components/events/map-art';
import { CityField } from '../../components/forms/city-field';
import { FieldProblem } from '../../components/forms/text-field';
import { useIsTallScreen } from '../../components/layout/use-is-tall-screen';
import { Row } from '../../components/row';
import { Banner } from '../../components/states/banner';
import { Text } from '../../components/text';
import { outside } from '../../core/outside';
import { findFix } from '../../core/place/position';
import { call } from '../../core/server/http';
import { radius, themedStyles } from '../../core/theme';
import type { OnboardingValues } from './use-onboarding';

async function findOwnCity(): Promise<City | null> {
  const { location } = outside();
  if ((await location.requestAccess()) !== 'granted') return null;
  const point = (await location.lastKnown()) ?? (await findFix());
  if (!point) return null;

  // Addresses get logged, so the exact point stays out of this one.
  const near = toNear(snapToGrid(point));
  const { cities } = await call(api.searchCities, { query: { near } });
  return cities[0] ?? null;
}

export function LocationStep(): ReactNode {
  const styles = useStyles();
  const isTallScreen = useIsTallScreen();
  const { control, setValue } = useFormContext<OnboardingValues>();
  const { field: cityId, fieldState } = useController({ control, name: 'cityId' });
  const city = useWatch({ control, name: 'city' });

  function chooseCity(chosen: City): void {
    setValue('city', chosen);
    cityId.onChange(chosen.id);
  }
  const ownCity = useMutation({
    mutationFn: findOwnCity,
    onSuccess: (found) => found && chooseCity(found),
  });

  return (
    <>
      <Text variant="title">Where are you?</Text>
      {isTallScreen && <MapArt style={styles.art} />}
      <Card>
        <Row
          icon="navigate"
          title="See what’s close"
          caption="Your location finds events and people near you, only while the app is open."
        />
        <Row
          icon="shield-checkmark"
          title="No one sees where you are"
          caption="Others see a rough distance, and you can hide even that."
        />
        {!ownCity.data && (
          <Button
            compact
            icon="locate"
            label="Use my location"
            busy={ownCity.isPending}
            onPress={() => ownCity.mutate()}
          />
        )}
      </Card>
      {ownCity.data === null && !city && (
        <Banner icon="location" message="Your location isn’t available, so choose your city." />
      )}
      <CityField value={city} onChange={chooseCity} />
      <FieldProblem problem={fieldState.error?.message} />
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  art: {
    flex: 1,
    minHeight: 120,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
