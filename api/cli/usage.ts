export const USAGE = `Barcode Store: a barcode point of sale and stock manager.

Usage: barcode-store [command] [options]

Commands:
  serve                   Serve the app and its API (the default)
  backup [file]           Copy the database to the backup folder, or to a file
  restore <file>          Put a backup in the database's place, and set the current data aside
  check                   Recompute stock levels and balances; exit with 1 if any differs
  reset-password <email>  Print a one-time code with which that user chooses a new password

Options, and the environment variables that set the same:
  --lan                              Serve the shop's network, and print its address as a QR code
  --port <number>       PORT         Port (3000)
  --host <address>      HOST         Address to listen on (127.0.0.1)
  --data-dir <folder>   DATA_DIR     The database's folder (the user's application-data folder)
  --backup-dir <folder> BACKUP_DIR   The backups' folder ("backups" in the data folder)
  --tls-cert <file>     TLS_CERT     Certificate chain for HTTPS, as PEM
  --tls-key <file>      TLS_KEY      Its private key, as PEM
  --trust-proxy <list>  TRUST_PROXY  Addresses or ranges of your reverse proxies, with commas between
                        DATABASE_URL Use PostgreSQL instead of the embedded database
                        PUBLIC_URL   The address that invitation links lead to
                        SMTP_URL     Mail invitations through smtp://user:password@host:587, or smtps://
                        MAIL_FROM    The sender of those mails
  -h, --help                         Show this text
  -v, --version                      Show the version`;
