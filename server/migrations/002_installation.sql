-- Whether this database holds real records or the demo's. The demo lets anyone sign in with a
-- known code, so the two must never mix.
CREATE TABLE installation (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  is_demo boolean NOT NULL
);
