import { analyzeAccounts, analyzeStatements } from '@/domain/statements/analysis';
import { readStatementFile } from '@/domain/statements/readers/statementFile';
import { reconcileStatement } from '@/domain/statements/reconciliation/reconcile';
import { EMPTY_MEMORY } from '@/domain/statements/reconciliation/memory';
import { summarizeFindings } from '@/domain/statements/review';
import { buildItem } from '@/domain/testing/buildItem';
import { addDays, addMonths } from '@/domain/dates';
const w=(n:number)=>{let s='';do{s+=String.fromCharCode(97+n%26);n=Math.floor(n/26)}while(n);return 'q'+s+'z'};
const H='Date,Description,Type,Amount (EUR)\n'; const N=50000; const R=(f:(i:number)=>string,n=N)=>H+Array.from({length:n},(_, i)=>f(i)).join('\n');
const d=(i:number)=>addDays('2027-01-10',-(i%3650));
const cases:any={ onePayee:()=>R(i=>`${d(i)},NETFLIX,DD,-${(1+(i*7919)%5000/100).toFixed(2)}`), sameAmount:()=>R(i=>`${d(i)},NETFLIX,,-5`), distinct:()=>R(i=>`${d(i)},${w(i)} shop,DD,-5`), sameWord:()=>R(i=>`${d(i)},city ${w(i)},DD,-5`),
 manySeries:()=>R(i=>`${addMonths('2027-01-03',-(i%10))},${w(Math.floor(i/10))},DD,-5`), oneProviderSeries:()=>R(i=>`${addMonths('2027-01-03',-(i%10))},vodafone,DD,-${Math.floor(i/10)+1}`), centuries:()=>R(i=>`${addDays('1950-01-01',i*6)},gym,DD,-5`,4600), longText:()=>R(i=>`${d(i)},${'ab '.repeat(100000)},,-5`,20), items:()=>R(i=>`${d(i)},${i%5?w(i%300):'NETFLIX'},,-${10+i%7}`,3000)};
(async()=>{ const cpu=()=>{const u=process.cpuUsage();return (u.user+u.system)/1000};
 for (const n of process.argv.slice(2).length?process.argv.slice(2):Object.keys(cases)) { const b=new TextEncoder().encode(cases[n]()); const items=Array.from({length:n==='items'?2000:20},(_, i)=>buildItem({id:''+i,name:i%50?w(i):'Netflix',autoRenew:true}));
 let out='',t=cpu(),last=t,max=0,k=0; const p=async()=>{const x=performance.now(); if(x-k<2)return; k=x; const c=cpu();max=Math.max(max,c-last);last=c; if(c-t>15000) throw new Error('slow')}; const lap=(l:string)=>{const c=cpu();out+=` ${l} ${(c-t).toFixed(0)}/${Math.max(max,c-last).toFixed(0)}`;t=last=c;max=0};
 try { const s=await readStatementFile(b,undefined,p); const a=await analyzeAccounts(s,p); lap('read'); const an=await analyzeStatements(a,[],p); lap('analyze'); const f=await reconcileStatement(an,items,{today:'2027-01-11',userId:null,memory:EMPTY_MEMORY,separateItemIds:new Set()},p); lap('reconcile'); summarizeFindings(f,'2027-01-11','EUR'); lap('sum'); console.log(n,f.length,out);}catch(e:any){console.log(n,out,'ERR',e.message,max.toFixed(0))} } })();
