// This file is required for Expo/React Native SQLite migrations - https://orm.drizzle.team/quick-sqlite/expo

import journal from './meta/_journal.json';
import m0000 from './0000_create_tables.sql';
import m0001 from './0001_add_birth_precision.sql';
import m0002 from './0002_add_reply_details.sql';
import m0003 from './0003_replace_id_aliases.sql';
import m0004 from './0004_add_journal.sql';
import m0005 from './0005_add_profile_library.sql';
import m0006 from './0006_add_family_dates.sql';

  export default {
    journal,
    migrations: {
      m0000,
m0001,
m0002,
m0003,
m0004,
m0005,
m0006
    }
  }
  