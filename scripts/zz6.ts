import { buildDemoStatement } from '../dev/demo/statement';
import { analyzeFiles } from '@/domain/statements/testing/readStatements';
import { addDays } from '@/domain/dates';
(async()=>{let bad=0;for(let i=0;i<731;i++){const d=addDays('2027-01-01',i);const s=(await analyzeFiles(buildDemoStatement(d))).series.filter(s=>s.status==='confident'); if(s.length!==25&&bad++<5)console.log(d,s.length,s.map(x=>x.debits[0]!.payee.name).join())}console.log('bad',bad)})();
