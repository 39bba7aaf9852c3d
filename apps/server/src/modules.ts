import { accountsModule } from './accounts/index.ts';
import { backupModule } from './backup/index.ts';
import { catalogModule } from './catalog/index.ts';
import { deletionModule } from './deletion/index.ts';
import { drawingsModule } from './drawings/index.ts';
import { holidaysModule } from './holidays/index.ts';
import { homeModule } from './home/index.ts';
import { inspectionModule } from './inspection/index.ts';
import { ledgerModule } from './ledger/index.ts';
import { marketModule } from './market/index.ts';
import { mediaModule } from './media/index.ts';
import { messagingModule } from './messaging/index.ts';
import { myPageModule } from './my-page/index.ts';
import { notificationsModule } from './notifications/index.ts';
import { operationsModule } from './operations/index.ts';
import { paymentsModule } from './payments/index.ts';
import { payoutsModule } from './payouts/index.ts';
import { releasesModule } from './releases/index.ts';
import { sellersModule } from './sellers/index.ts';
import { shopModule } from './shop/index.ts';
import { storageModule } from './storage/index.ts';
import { styleModule } from './style/index.ts';
import { systemModule } from './system/index.ts';
import { tradesModule } from './trades/index.ts';
import { wishesModule } from './wishes/index.ts';
import type { ServerModule } from './platform/module.ts';

export const modules: ServerModule[] = [
  systemModule,
  mediaModule,
  notificationsModule,
  messagingModule,
  accountsModule,
  sellersModule,
  catalogModule,
  drawingsModule,
  ledgerModule,
  paymentsModule,
  payoutsModule,
  holidaysModule,
  inspectionModule,
  storageModule,
  tradesModule,
  marketModule,
  releasesModule,
  styleModule,
  shopModule,
  wishesModule,
  homeModule,
  myPageModule,
  operationsModule,
  deletionModule,
  backupModule,
];
