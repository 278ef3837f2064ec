export interface OfficialDocument {
  id: string;
  /** The name that the file must have in the law directory. */
  fileName: string;
  title: string;
  description: string;
  /** As the Library shows it. */
  edition: string;
  /** The highest number that this captures in the text identifies a print's edition. */
  editionPattern: RegExp;
  editionNumber: string;
  url: string;
}

/** A law's page keeps the notes of earlier amendments, so only the latest one tells the edition. */
const AMENDING_LAW_PATTERN = /pela Lei n[º°o] ?(\d{1,2}\.\d{3})/gi;
const RBAC_AMENDMENT_PATTERN = /EMENDA N[º°] ?(\d+)/g;
const RBAC_INDEX_URL = 'https://www.anac.gov.br/assuntos/legislacao/legislacao-1/rbha-e-rbac/rbac';

/** The editions that the app is checked against. Highlights are stored under these ids. */
export const OFFICIAL_DOCUMENTS: readonly OfficialDocument[] = [
  {
    id: 'lei-13475',
    fileName: 'lei-13475-2017.pdf',
    title: 'Lei do Aeronauta',
    description: 'Lei 13.475/2017',
    edition: 'Até a Lei 14.163/2021',
    editionPattern: AMENDING_LAW_PATTERN,
    editionNumber: '14.163',
    url: 'https://www.planalto.gov.br/ccivil_03/_ato2015-2018/2017/lei/L13475.htm',
  },
  {
    id: 'rbac-117',
    fileName: 'rbac-117-emd-01.pdf',
    title: 'RBAC 117',
    description: 'Gerenciamento de risco de fadiga',
    edition: 'Emenda 01',
    editionPattern: RBAC_AMENDMENT_PATTERN,
    editionNumber: '01',
    url: `${RBAC_INDEX_URL}/rbac-117`,
  },
  {
    id: 'rbac-135',
    fileName: 'rbac-135-emd-15.pdf',
    title: 'RBAC 135',
    description: 'Táxi aéreo e aeronaves de pequeno porte',
    edition: 'Emenda 15',
    editionPattern: RBAC_AMENDMENT_PATTERN,
    editionNumber: '15',
    url: `${RBAC_INDEX_URL}/rbac-135`,
  },
  {
    id: 'lei-7565',
    fileName: 'lei-7565-1986-cba.pdf',
    title: 'Código Brasileiro de Aeronáutica',
    description: 'Lei 7.565/1986',
    edition: 'Até a Lei 15.143/2025',
    editionPattern: AMENDING_LAW_PATTERN,
    editionNumber: '15.143',
    url: 'https://www.planalto.gov.br/ccivil_03/leis/L7565.htm',
  },
];
