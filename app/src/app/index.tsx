import { Redirect } from 'expo-router';
import { use, type ReactNode } from 'react';
import { UserContext } from '../infra/use-me';
import { areaOf, AREAS } from '../navigation/area';

export default function Start(): ReactNode {
  return <Redirect href={AREAS[areaOf(use(UserContext))]} />;
}
