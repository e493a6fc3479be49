import common from './common.json';
import auth from './auth.json';
import books from './books.json';
import bot from './bot.json';
import documents from './documents.json';
import financial from './financial.json';
import home from './home.json';
import masters from './masters.json';
import outstanding from './outstanding.json';
import pos from './pos.json';
import search from './search.json';
import settings from './settings.json';
import stock from './stock.json';
import sync from './sync.json';
import workbook from './workbook.json';

export const hi = {
  common,
  auth,
  books,
  bot,
  documents,
  financial,
  home,
  masters,
  outstanding,
  pos,
  search,
  settings,
  stock,
  sync,
  workbook,
};
