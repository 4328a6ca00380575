export function buildOfx(transactions: string, header = 'ENCODING:UTF-8'): string {
  return `OFXHEADER:100\n${header}\n\n<OFX><BANKMSGSRSV1><STMTTRNRS><STMTRS><CURDEF>CAD
<BANKACCTFROM><ACCTID>12345</BANKACCTFROM><BANKTRANLIST>${transactions}</BANKTRANLIST></STMTRS></STMTTRNRS>
</BANKMSGSRSV1></OFX>`;
}

export function buildOfxTransaction(date: string, amount: string, name: string): string {
  return `<STMTTRN>\n<TRNTYPE>DEBIT\n<DTPOSTED>${date}230000.000[-5:EST]\n<TRNAMT>${amount}\n<NAME>${name}\n</STMTTRN>`;
}

export function buildCamt(entries: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?><Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.053.001.08">
<BkToCstmrStmt><Stmt><Acct><Id><IBAN>DE00000000000000000000</IBAN></Id></Acct>
<Bal><Amt Ccy="EUR">999.00</Amt><CdtDbtInd>CRDT</CdtDbtInd></Bal>${entries}</Stmt></BkToCstmrStmt></Document>`;
}

export function buildCamtEntry(date: string, amount: string, details: string, status = 'BOOK'): string {
  return `<Ntry><Amt Ccy="EUR">${amount}</Amt><CdtDbtInd>DBIT</CdtDbtInd><Sts><Cd>${status}</Cd></Sts>
<BookgDt><Dt>${date}</Dt></BookgDt><NtryDtls>${details}</NtryDtls></Ntry>`;
}

export function buildCamtDetails(creditor: string, elements = ''): string {
  return `<TxDtls>${elements}<RltdPties><Dbtr><Pty><Nm>Eva</Nm></Pty></Dbtr>
<Cdtr><Pty><Nm>${creditor}</Nm></Pty></Cdtr></RltdPties></TxDtls>`;
}
