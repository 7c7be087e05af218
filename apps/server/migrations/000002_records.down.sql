DROP TABLE records;
ALTER TABLE users DROP COLUMN last_sequence;
