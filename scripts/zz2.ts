import { generateStatement } from '@/domain/statements/testing/generateStatement';
import { analyzeAccounts, readTransactions } from '@/domain/statements/analysis';
import { readStatementFile } from '@/domain/statements/readers/statementFile';
import { collectDebits } from '@/domain/statements/debits';
import { detectSeries } from '@/domain/statements/detection/detectSeries';
import fs from 'node:fs';
(async()=>{ const cpu=()=>{const u=process.cpuUsage();return (u.user+u.system)/1000};
 const uk=fs.readFileSync('/work/shared/statements/uk-current-account.csv','utf8').split('\n').slice(0,1501).join('\n');
 const g=(household:any,n:number,m:number)=>generateStatement({household,seed:1,endDate:'2027-01-10',monthCount:m,purchaseFactor:n/m/28}).text.split('\r\n').slice(0,n).join('\r\n');
 for (const [name,text,runs] of [['uk',uk,4],['de',g('german',1500,12),4],['in',g('indian',1500,12),4],['us',g('american',1500,12),4],['de50',g('german',50000,120),1]] as any) { const b=new TextEncoder().encode(text); let out='';
 for(let i=0;i<runs;i++){ out=''; let t=cpu(), last=t, max=0; const p=async()=>{ if(runs==1){const n=cpu(); max=Math.max(max,n-last); last=n} }; const lap=(l:string)=>{p(); out+=` ${l} ${(cpu()-t).toFixed(0)}${runs==1?`(gap ${max.toFixed(0)})`:''}`; t=cpu(); max=0};
 const s=await readStatementFile(b,undefined,p); lap('read'); const a=await analyzeAccounts(s,p); lap('conv'); const r=await readTransactions(a,[{currenciesBySymbol:{'':'EUR'}}],p); lap('tx'); const d=await collectDebits(r.statements,p); lap('debits'); await detectSeries(d.groups,p); lap('detect');}
 console.log(name,out);} })();
