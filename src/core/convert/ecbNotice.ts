/** The ECB's reuse terms ask for this before a purchase and at each use. */
export const ECB_NOTICE =
  'The ECB publishes these rates free on its website. Pairs without the euro are calculated from them.';
