import fs from 'node:fs';
import { generateStatement } from '@/domain/statements/testing/generateStatement';
import { buildDemoStatement } from '../dev/demo/statement';
fs.writeFileSync('/tmp/st/var/demo.csv', buildDemoStatement('2027-01-11'));
for (const household of ['german','indian'] as const) fs.writeFileSync(`/tmp/st/var/${household}.csv`, generateStatement({household,seed:2,endDate:'2027-01-10',monthCount:5,purchaseFactor:0.2}).text+'\r\n');
