import { columnUses, type ColumnUse } from '@lectern/core/contract/imports';

const HEADERS: Record<ColumnUse, string> = {
  name: 'name, full name, display name, student, student name, participant, participant name, learner, employee, employee name, nom, nom complet, nombre, nombre completo, nome, nome completo, naam, namn, navn, nimi, vollständiger name, teilnehmer, ad soyad, adı soyadı, imię i nazwisko, фио, الاسم, 姓名, 氏名',
  firstName:
    'first name, first, given name, forename, vorname, prénom, voornaam, förnamn, fornavn, etunimi, ad, adı, imię, имя',
  lastName:
    'last name, last, surname, family name, nachname, familienname, nom de famille, apellido, apellidos, sobrenome, apelido, cognome, achternaam, efternamn, sukunimi, soyad, soyadı, nazwisko, фамилия',
  email:
    'email, email address, mail, work email, e-mail-adresse, courriel, adresse e-mail, correo, correo electrónico, e-post, e-posta, sähköposti, почта, البريد الإلكتروني, 邮箱',
  phone:
    'phone, phone number, phone no, mobile, mobile number, mobile phone, cell, cell phone, tel, telephone, telephone number, whatsapp, telefon, telefonnummer, handy, mobil, portable, teléfono, móvil, celular, telefone, cellulare, telefoon, puhelin, cep telefonu, телефон, الهاتف, 电话, 手机',
  group:
    'group, class, cohort, team, department, company, gruppe, klasse, firma, groupe, grupo, turma, gruppo, groep, grup, grupa, группа, المجموعة',
  skip: 'id',
};

/** Without case, accents, spaces or punctuation. */
function plain(header: string): string {
  return header
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

const useByHeader = new Map(
  columnUses.flatMap((use) =>
    HEADERS[use].split(',').map((header) => [plain(header), use] as const),
  ),
);

export function recogniseHeader(cell: string): ColumnUse | undefined {
  return useByHeader.get(plain(cell));
}

export function recogniseContact(cell: string): 'email' | 'phone' | undefined {
  if (/^[^\s@,;]+@[^\s@,;]+$/.test(cell)) return 'email';
  return /^\+?[\d ()-]{9,}$/.test(cell) && !/^\d{4}-\d\d-\d\d$/.test(cell) ? 'phone' : undefined;
}
