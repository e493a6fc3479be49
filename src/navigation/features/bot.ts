import type { ScreenMap } from '../routes';

export type BotRoutes = {
  BotSettings: undefined;
  BotLog: undefined;
  ShareQueue: undefined;
  AutoSendSettings: undefined;
};

export const botScreens: ScreenMap = {};
