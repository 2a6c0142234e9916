ideas:
  - en: PAM lets programs share authentication modules. Each service has a file in `/etc/pam.d/` whose rules read type, control, module, arguments. The older `/etc/pam.conf` puts the service name in front, and `other` covers services without rules of their own.
    ja: PAM は、認証のモジュールを複数のプログラムで共有する仕組みです。サービスごとのファイルが `/etc/pam.d/` にあり、タイプ、コントロール、モジュール、引数の順に書きます。古い形式の `/etc/pam.conf` では先頭にサービス名が付きます。専用の設定がないサービスには `other` が使われます。
  - en: "There are four stacks: `auth` proves identity, `account` decides whether the login is allowed now, `password` changes the password, and `session` prepares and cleans up. Rules run from top to bottom, and the control says what each result means."
    ja: スタックは4種類あります。`auth` は本人確認、`account` は現在ログインしてよいかの判定、`password` はパスワードの変更、`session` は準備と後始末を担当します。各行は上から順に実行され、結果の扱いはコントロールで決まります。
  - en: A directory login needs two paths to SSSD. `sss` in `nsswitch.conf` finds the user and groups, and `pam_sss` checks the password and access. `/etc/sssd/sssd.conf` names the servers, with one `[domain/NAME]` section for each directory.
    ja: ディレクトリのユーザーでログインするには、SSSD への経路が2つ必要です。`nsswitch.conf` の `sss` がユーザーとグループを検索し、`pam_sss` がパスワードとアクセスの可否を検査します。サーバーは、`/etc/sssd/sssd.conf` のディレクトリごとの `[domain/名前]` セクションで指定します。
table:
  - code: required
    en: Failure fails the stack, but the rest still runs
    ja: 失敗すると全体が失敗。残りの行も実行する
  - code: requisite
    en: Failure ends the stack at once
    ja: 失敗すると直ちに終了する
  - code: sufficient
    en: Success ends the stack unless a `required` module failed; failure is ignored
    ja: 先の `required` が失敗していなければ、成功で終了。失敗は無視する
  - code: optional
    en: The result counts only when no other module decides
    ja: ほかに結果を決めるモジュールがないときだけ影響する
  - code: "[success=N default=ignore]"
    en: On success, skip the next N rules
    ja: 成功したら、続く N 行を飛ばす
  - code: pam_unix
    en: Local passwords and aging; `nullok`, `sha512`, `remember=`
    ja: ローカルのパスワードと有効期限。`nullok`、`sha512`、`remember=`
  - code: pam_cracklib, pam_pwquality
    en: Quality of new passwords; `minlen=`, `difok=`, `dcredit=`
    ja: 新しいパスワードの品質検査。`minlen=`、`difok=`、`dcredit=`
  - code: pam_limits
    en: Apply `/etc/security/limits.conf` to a session
    ja: セッションに `/etc/security/limits.conf` を適用する
  - code: pam_listfile
    en: Allow or deny by a list; `item=`, `sense=`, `file=`, `onerr=`
    ja: リストで許可・拒否する。`item=`、`sense=`、`file=`、`onerr=`
  - code: faillock --user NAME --reset
    en: Lift a lock set by `pam_faillock`
    ja: "`pam_faillock` によるロックを解除する"
  - code: "passwd: files sss"
    en: Look for users locally, then through SSSD
    ja: ユーザーをローカル、SSSD の順に検索する
  - code: cache_credentials = true
    en: Allow SSSD logins while offline
    ja: SSSD でオフライン時のログインを可能にする
  - code: sss_cache -E
    en: Expire everything in SSSD's cache
    ja: SSSD のキャッシュをすべて期限切れにする
traps:
  - en: PAM changes apply at once. Keep a root shell open until a new login has worked.
    ja: PAM の変更は直ちに反映されます。新しくログインできると確認するまで、root のシェルを閉じないでください。
  - en: SSH key logins are not authenticated by the `auth` stack. Put access restrictions under `account`.
    ja: SSH の鍵によるログインは `auth` のスタックで認証されません。アクセス制限は `account` に書きます。
  - en: A negative credit such as `dcredit=-1` is a requirement; a positive one is only a bonus toward `minlen`.
    ja: "`dcredit=-1` のような負のクレジットは必須条件です。正の値は `minlen` への加点にすぎません。"
  - en: SSSD does not start if other users can read `sssd.conf`. Use mode `600`.
    ja: ほかのユーザーが `sssd.conf` を読める状態では SSSD は起動しません。パーミッションは `600` にします。
