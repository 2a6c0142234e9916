ideas:
  - en: "Dovecot gives users access to the mail that the MTA has delivered. IMAP (ports 143 and 993) keeps folders and flags on the server. POP3 (110 and 995) downloads one inbox. On 143 and 110 a client upgrades to TLS with a command; on 993 and 995 TLS starts at once."
    ja: "Dovecot は、MTA が配送したメールをユーザーが読めるようにします。IMAP（143番と993番ポート）は、フォルダーやフラグをサーバーで管理します。POP3（110番と995番）は、1つの受信トレイをダウンロードします。143番と110番ではコマンドで TLS に切り替え、993番と995番では最初から TLS を使います。"
  - en: "`/etc/dovecot/dovecot.conf` includes `conf.d/*.conf` in name order, and the last value wins. `doveconf` shows the result, and `doveadm` manages the running server and its mailboxes. The setting names here are those of Dovecot 2.3; version 2.4 renames several."
    ja: "`/etc/dovecot/dovecot.conf` は `conf.d/*.conf` を名前順にインクルードし、最後の値が有効になります。結果は `doveconf` で確認し、動作中のサーバーやメールボックスは `doveadm` で管理します。ここでの設定名は Dovecot 2.3 のもので、2.4 では一部の名前が変わっています。"
  - en: "A login has three parts. `auth_mechanisms` says how the client sends its credentials, a `passdb` verifies them, and a `userdb` supplies the UID, GID and home directory. Postfix can use the same service for SMTP authentication."
    ja: "ログインには3つの要素があります。`auth_mechanisms` はクライアントが認証情報を送る方式を決め、`passdb` がそれを検証し、`userdb` が UID、GID、ホームディレクトリを提供します。Postfix の SMTP 認証にも、同じサービスを利用できます。"
  - en: Courier is another IMAP and POP3 server. It reads only Maildir, and Debian keeps its settings in `/etc/courier`.
    ja: Courier も IMAP と POP3 のサーバーです。読める形式は Maildir だけで、Debian では設定が `/etc/courier` にあります。
table:
  - code: doveconf -n
    en: Show the settings that differ from the defaults
    ja: 既定値と異なる設定を表示する
  - code: doveadm reload
    en: Reread the configuration
    ja: 設定を読み直す
  - code: doveadm who / kick USER
    en: List sessions, or disconnect a user
    ja: セッションを一覧表示する、ユーザーを切断する
  - code: doveadm auth test USER
    en: Try a password against the `passdb`
    ja: "`passdb` でパスワードを試す"
  - code: doveadm pw -s SCHEME
    en: Generate a password hash
    ja: パスワードハッシュを生成する
  - code: doveadm expunge
    en: Delete the mail that matches a query
    ja: 検索条件に一致するメールを削除する
  - code: protocols = imap pop3
    en: The services to offer
    ja: 提供するサービス
  - code: mail_location
    en: Mailbox format and path, such as `maildir:~/Maildir`
    ja: メールボックスの形式とパス（`maildir:~/Maildir` など）
  - code: mail_max_userip_connections
    en: Connections for one user from one address
    ja: ユーザーとアドレスの組ごとの接続数の上限
  - code: ssl = no / yes / required
    en: Disable, offer or demand TLS
    ja: TLS を無効にする、提供する、必須にする
  - code: ssl_cert / ssl_key
    en: Certificate and private key, each as `</path`
    ja: 証明書と秘密鍵。`</path` の形で指定する
  - code: ssl_min_protocol
    en: Oldest accepted TLS version
    ja: 受け付ける最も古い TLS のバージョン
  - code: disable_plaintext_auth
    en: Refuse plain passwords outside TLS
    ja: TLS の外での平文パスワードを拒否する
traps:
  - en: In Dovecot 2.3, `ssl_cert` and `ssl_key` need `<` before the path. Postfix's TLS parameters do not.
    ja: Dovecot 2.3 の `ssl_cert` と `ssl_key` では、パスの前に `<` が必要です。Postfix の TLS のパラメーターには付けません。
  - en: A login from the server itself counts as secure, so it can succeed where a remote one without TLS fails.
    ja: サーバー自身からのログインは安全とみなされるため、リモートからは TLS なしで失敗する設定でも成功します。
  - en: If `mail_location` differs from where the MTA delivers, logins work but the inbox looks empty.
    ja: "`mail_location` が MTA の配送先と違うと、ログインはできても受信トレイが空に見えます。"
  - en: "`doveconf` only reads the configuration. Unlike `postconf`, it cannot edit it."
    ja: "`doveconf` は設定を読むだけです。`postconf` と違って、編集はできません。"
