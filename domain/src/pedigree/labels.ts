const en = {
  inbreeding: 'Inbreeding',
  slots: {
    slot1: 'Sire',
    slot2: 'Dam',
    slot3: 'Sire’s sire',
    slot4: 'Sire’s dam',
    slot5: 'Dam’s sire',
    slot6: 'Dam’s dam',
    slot7: 'Sire’s sire’s sire',
    slot8: 'Sire’s sire’s dam',
    slot9: 'Sire’s dam’s sire',
    slot10: 'Sire’s dam’s dam',
    slot11: 'Dam’s sire’s sire',
    slot12: 'Dam’s sire’s dam',
    slot13: 'Dam’s dam’s sire',
    slot14: 'Dam’s dam’s dam',
  },
};

const fr: typeof en = {
  inbreeding: 'Consanguinité',
  slots: {
    slot1: 'Père',
    slot2: 'Mère',
    slot3: 'Grand-père paternel',
    slot4: 'Grand-mère paternelle',
    slot5: 'Grand-père maternel',
    slot6: 'Grand-mère maternelle',
    slot7: 'Père du grand-père paternel',
    slot8: 'Mère du grand-père paternel',
    slot9: 'Père de la grand-mère paternelle',
    slot10: 'Mère de la grand-mère paternelle',
    slot11: 'Père du grand-père maternel',
    slot12: 'Mère du grand-père maternel',
    slot13: 'Père de la grand-mère maternelle',
    slot14: 'Mère de la grand-mère maternelle',
  },
};

/** Shared by the screens and by the files that the server writes. */
export const PEDIGREE_LABELS = { en, fr };
