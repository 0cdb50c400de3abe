import type { ReactNode } from 'react';
import { Header } from '../components/header';
import { Screen } from '../components/screen';

export function EditProfileScreen(): ReactNode {
  return <Screen header={<Header title="EditProfile" />}>{null}</Screen>;
}
