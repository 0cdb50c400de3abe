import type { ReactNode } from 'react';
import { Card } from '../components/card';
import { Header } from '../components/layout/header';
import { Screen } from '../components/layout/screen';
import { Scroll } from '../components/layout/scroll';
import { Row } from '../components/row';
import { Text } from '../components/text';
import { outside } from '../core/outside';
import { showError } from '../core/toast';

const CREDITS = [
  {
    icon: 'business',
    title: 'GeoNames',
    caption: 'A selection of its cities and neighbourhoods, under CC BY 4.0',
    url: 'https://www.geonames.org/about.html',
  },
  {
    icon: 'map',
    title: 'OpenStreetMap',
    caption:
      'Parks, stations, venues and the streets on the Welcome screen © OpenStreetMap contributors, under the ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    icon: 'text',
    title: 'Lexend',
    caption: 'The typeface, under the SIL Open Font License 1.1',
    url: 'https://github.com/googlefonts/lexend',
  },
  {
    icon: 'shapes',
    title: 'Ionicons',
    caption: 'The icons, under the MIT License',
    url: 'https://ionic.io/ionicons',
  },
  {
    icon: 'happy',
    title: 'Notionists',
    caption: 'The verification poses, by Zoish through DiceBear, under CC0',
    url: 'https://www.dicebear.com/styles/notionists/',
  },
] as const;

export function CreditsScreen(): ReactNode {
  return (
    <Screen header={<Header title="Credits" />}>
      <Scroll>
        <Text tone="muted">Hereabouts is built on work that others share freely.</Text>
        <Card>
          {CREDITS.map(({ url, ...words }) => (
            <Row
              key={url}
              onPress={() => outside().system.openUrl(url).catch(showError)}
              {...words}
            />
          ))}
        </Card>
      </Scroll>
    </Screen>
  );
}
