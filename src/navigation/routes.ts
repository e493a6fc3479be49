import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import type { BooksRoutes } from './features/books';
import type { BotRoutes } from './features/bot';
import type { DocumentsRoutes } from './features/documents';
import type { FinancialRoutes } from './features/financial';
import type { PartiesRoutes } from './features/parties';
import type { PosRoutes } from './features/pos';
import type { SettingsRoutes } from './features/settings';
import type { SyncRoutes } from './features/sync';

export type RouteParameters = { Login: undefined } & BooksRoutes &
  BotRoutes &
  DocumentsRoutes &
  FinancialRoutes &
  PartiesRoutes &
  PosRoutes &
  SettingsRoutes &
  SyncRoutes;

export type RouteName = keyof RouteParameters;

export type ScreenProps<Name extends RouteName> = StackScreenProps<
  RouteParameters,
  Name
>;

export type ScreenMap = {
  [Name in RouteName]?: ComponentType<ScreenProps<Name>>;
};
