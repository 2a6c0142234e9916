- id: 211.2-sievec-compile
  area: Sieve syntax, tests, comparisons
  command: sievec
  en: With Dovecot's Sieve tools, compile `filter.sieve` to its binary form, which also checks its syntax.
  ja: Dovecot の Sieve 用ツールで、`filter.sieve` をバイナリ形式にコンパイルしてください。構文の検査も同時に行われます。
  answers:
    - sievec «¦./»filter.sieve
  also:
    - sievec filter.sieve filter.svbin
    - sievec «./filter.sieve ./filter.svbin¦«quote:filter.sieve»»
  sudo: true
  explanationEn: "`sievec` (Sieve compiler) reports errors with their line numbers, or writes `filter.svbin`. Dovecot compiles users' scripts by itself, but a global script in a directory that it cannot write should be compiled this way."
  explanationJa: "`sievec`（Sieve compiler）は、誤りがあれば行番号とともに報告し、なければ `filter.svbin` を作成します。ユーザーのスクリプトは Dovecot が自動でコンパイルしますが、書き込めないディレクトリにある全体用のスクリプトは、この方法でコンパイルしておきます。"
  run:
    setup: &write_filter |
      source /fixtures/helpers.sh
      configure_sieve_host
      write_message ken@example.net 'Weekly report'
      echo 'require "fileinto"; fileinto "Reports";' >filter.sieve
    assert: |
      expect_match Reports filter.svbin
      expect_output ""

- id: 211.2-sieve-test-message
  area: sender/recipient/header/size filter rules
  command: sieve-test
  en: With Dovecot's Sieve tools, list the actions that `filter.sieve` would take for the message file `msg.eml`, without carrying them out.
  ja: Dovecot の Sieve 用ツールで、メールのファイル `msg.eml` に対して `filter.sieve` が行うアクションを、実際には実行せずに表示してください。
  answers:
    - sieve-test filter.sieve msg.eml
  also:
    - sieve-test «¦./»filter.sieve «¦./»msg.eml
    - sieve-test «-t -¦-t - -Tlevel=matching» filter.sieve msg.eml
  sudo: true
  explanationEn: "`sieve-test` takes the script and then the message, and prints the resulting actions and the implicit keep. It stores nothing unless you add `-e` (execute)."
  explanationJa: "`sieve-test` にスクリプト、メールの順で渡すと、適用されるアクションと暗黙の keep が表示されます。`-e`（execute）を付けない限り、メールは保存されません。"
  run:
    setup: *write_filter
    assert: "expect_match 'store message in folder: Reports'"

- id: 211.2-doveadm-list-scripts
  area: Sieve syntax, tests, comparisons
  command: doveadm
  en: With Dovecot's administration tool, show the names of the Sieve scripts of the user `aya`, and which one is active.
  ja: Dovecot の管理ツールで、ユーザー `aya` の Sieve スクリプトの名前と、どれが有効かを表示してください。
  answers:
    - doveadm sieve list «opts:-u=aya»
  also:
    - doveadm sieve list -u «quote:aya»
  sudo: true
  explanationEn: "`doveadm sieve list` shows the stored scripts of the user after `-u` (user). A user can have many, but only the one marked `ACTIVE` is started at delivery."
  explanationJa: "`doveadm sieve list` は、`-u`（user）で指定したユーザーのスクリプトを一覧表示します。スクリプトは複数保存できますが、配送時に起動されるのは `ACTIVE` と表示された1つだけです。"
  run:
    setup: &start_dovecot |
      source /fixtures/helpers.sh
      configure_sieve_host
      dovecot
    assert: |
      expect_match '^main ACTIVE'
      expect_match '^away'

- id: 211.2-doveadm-activate-script
  area: Sieve syntax, tests, comparisons
  command: doveadm
  en: The user `aya` has a stored Sieve script named `away`. With Dovecot's administration tool, make it the one that runs at delivery.
  ja: ユーザー `aya` には、`away` という名前の Sieve スクリプトが保存されています。Dovecot の管理ツールで、これを配送時に実行されるスクリプトにしてください。
  answers:
    - doveadm sieve activate «opts:-u=aya» «quote?:away»
  also:
    - doveadm sieve activate away -u aya
    - doveadm sieve activate -u «quote:aya» «quote?:away»
  sudo: true
  explanationEn: "`doveadm sieve activate` takes the user after `-u` and the script's name without `.sieve`. It points the link `~/.dovecot.sieve` at that script, so the previous one stops running."
  explanationJa: "`doveadm sieve activate` には、`-u` でユーザーを、続けて `.sieve` を除いたスクリプト名を指定します。リンク `~/.dovecot.sieve` がそのスクリプトを指すようになり、それまでのスクリプトは実行されなくなります。"
  run:
    setup: *start_dovecot
    assert: expect_equal "$(readlink /home/aya/.dovecot.sieve)" sieve/away.sieve

- id: 211.2-store-in-mailbox-statement
  area: sender/recipient/header/size filter rules
  en: Type one complete Sieve statement that stores the message in the existing mailbox `Junk` instead of `INBOX`. Its extension is already declared.
  ja: メールを `INBOX` ではなく既存のメールボックス `Junk` に保存する Sieve の文を1つ、末尾まで省略せずに入力してください。拡張機能は宣言済みです。
  answers:
    - fileinto "Junk"«;¦ ;»
  also:
    - fileinto :create "Junk";
  explanationEn: "`fileinto` (file into) takes the mailbox name. Sieve strings go in double quotes, and every action ends with a semicolon."
  explanationJa: "`fileinto`（file into）には、メールボックス名を指定します。Sieve の文字列は二重引用符で囲み、アクションの末尾には必ずセミコロンを付けます。"
  config:
    checker: sieve
    template: 'require ["fileinto", "mailbox"]; %KEY%'

- id: 211.2-forward-statement
  area: sender/recipient/header/size filter rules
  en: Type one complete Sieve statement that forwards the message to `ken@example.net` and leaves no local copy.
  ja: メールを `ken@example.net` に転送し、ローカルにはコピーを残さない Sieve の文を1つ、末尾まで省略せずに入力してください。
  answers:
    - redirect "ken@example.net"«;¦ ;»
  explanationEn: "`redirect` takes one address in double quotes, and the statement ends with a semicolon. It needs no `require`, and it cancels the implicit keep."
  explanationJa: "`redirect` には、二重引用符で囲んだアドレスを1つ指定し、文の末尾にセミコロンを付けます。`require` は不要で、暗黙の keep は取り消されます。"
  config:
    checker: sieve
    template: "%KEY%"

- id: 211.2-size-test
  area: sender/recipient/header/size filter rules
  en: Type the Sieve test that is true for a message larger than `5M`. Leave out the `if` and the block.
  ja: メールが `5M` より大きいときに真になる Sieve のテストを入力してください。`if` とブロックは省きます。
  answers:
    - size :over «5M¦5m¦5120K¦5242880»
  explanationEn: "The `size` test takes `:over` or `:under` and an unquoted number of bytes, with an optional `K`, `M` or `G`. A message of exactly that size is neither over nor under."
  explanationJa: "`size` テストには、`:over` または `:under` と、引用符なしのバイト数を指定します。数値には `K`、`M`、`G` を付けられます。ちょうどそのサイズのメールは、どちらにも一致しません。"
  config:
    checker: sieve
    template: "if %KEY% { discard; }"

- id: 211.2-procmail-user-file
  area: procmail (awareness)
  en: From which file in a user's home directory does procmail read that user's recipes? Type the file name.
  ja: procmail がユーザーごとのレシピを読み込む、ホームディレクトリ内のファイルは何ですか。ファイル名を入力してください。
  answers:
    - «¦~/¦$HOME/».procmailrc
  explanationEn: "procmail reads the system-wide `/etc/procmailrc` first and then the user's `~/.procmailrc`. Mail that no recipe delivers goes to the mailbox named by `DEFAULT`."
  explanationJa: "procmail は、システム全体の `/etc/procmailrc` を読み込んでから、ユーザーの `~/.procmailrc` を読み込みます。どのレシピでも配送されなかったメールは、`DEFAULT` が示すメールボックスに保存されます。"
