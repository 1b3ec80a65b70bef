import { looksSecret } from "@jackdaw/common/capture/secretShape";
import { PASSWORD } from "@jackdaw/common/capture/secrets/words";
import { sampleMixes } from "@jackdaw/dev/src/samples/passwords";

const MADE_UP = [
  "sunflower88",
  "hunter2",
  "letmein",
  "Dragon",
  "monkey",
  "butterfly",
  "topsecret",
  "48291375",
  "Tr0ub4dor&3",
  "p@ssw0rd",
  "password123",
  "BlueDoorKey",
  "blue-door-lamp",
  "blue.sky42",
  "QWERTYUIOP",
  "größe12",
];
const GENERATED = sampleMixes(2, 20)
  .filter(({ style }) => style.startsWith("a-z A-Z"))
  .flatMap(({ passwords }) => passwords);

const savedOf = (template, passwords) =>
  passwords
    .map((password) => template.replace("§", () => password))
    .filter((text) => !looksSecret(text));

test.each([
  "Password: §",
  "wifi password: §",
  "Pass: §",
  "pw: §",
  "PWD:§",
  "Passwort: §",
  "Mot de passe : §",
  "密码：§",
  "**Password:** §",
  "Password:\r\n§\r\n",
  "user: ann pass: §",
  "my router pass: §",
  "Admin password (temporary): §",
  "We have set a new password: §",
  "SERVICE_TOKEN=§",
  "Network: Harbour\nPassword: §\nEnjoy your stay!",
  "Network security key: §",
  "your temporary password is §",
  "Hi! The password for the guest network is §. See you at 8",
  'The password is "§", all one word',
  "export DB_PASSWORD=§",
  "PORT=3000\nSMTP_PASS=§\nDEBUG=false",
  "PGPASSWORD=§ psql -h db",
  "JWT_SECRET=§",
  "spring.datasource.password=§",
  "[client]\npassword = §\n",
  "db:\n  user: shop\n  password: §\n",
  '{"user":"ann","password":"§"}',
  "const password: string = `§`;",
  "Server=db;User Id=sa;Password=§;",
  "Driver={SQL};Uid=sa;Pwd=§;Encrypt=yes",
  "jdbc:mysql://db.example.com/shop?user=app&password=§",
  "postgres://app:§@db.example.com:5432/shop",
  "REDIS_URL=redis://:§@cache:6379",
  "git clone https://ann:§@example.com/shop.git",
  "curl -u admin:§ https://example.com/api",
  "mysqldump --password=§ shop",
  "WIFI:T:WPA;S:HomeNet;P:§;;",
  `${"Some notes. ".repeat(200)}\nPassword: §\nMore notes.`,
])("a label makes a secret of any value (%#)", (template) => {
  expect(savedOf(template, [...MADE_UP, ...GENERATED])).toEqual([]);
});

test.each([
  "mysql -u root -p§ shop",
  "sshpass -p § ssh ann@example.com",
  "docker login -u ann -p § example.com",
  "app:§@tcp(db:3306)/shop",
  "ann:§@192.0.2.7",
  "sftp ann:§@files.example.com",
  "CREATE USER ann IDENTIFIED BY '§';",
  "define('DB_PASSWORD', '§');",
  "<password>§</password>",
  "WIFI:S:Home\\;Net;P:§;T:WPA;;",
])("stops a password in %j", (template) => {
  expect(savedOf(template, MADE_UP)).toEqual([]);
});

test.each([
  "ann@example.org\n§",
  "ann_lee\r\n§\r\n",
  "Username: ann\n§",
  "example.com\nann@example.org\n\n§",
  "ann@example.org §",
  "ann\t§",
])("stops a generated password after a user name: %j", (template) => {
  expect(savedOf(template, GENERATED)).toEqual([]);
});

test.each([
  "Password: correct horse battery staple",
  "ann@example.org\nsunflower88",
  "DB_PASSWORD=password",
  "postgres://app:whatever@db/shop",
  "wifi password sunflower88",
  "I changed the password to sunflower88",
  "Password - sunflower88",
  "App password: qzvt hkwp xmrd lfjn",
  "Authorization: Bearer 9f8e7d6c5b4a39281706f5e4",
  "token: 9f8e7d6c5b4a39281706f5e4",
])("stops %j", (text) => expect(looksSecret(text)).toBe(true));

test.each([
  "I forgot my password: can you reset it?",
  "The password is on the fridge",
  "The password is incorrect.",
  "Your password is case-sensitive",
  "Your password was changed on 8 January",
  "Your password is 90 days old",
  "A strong password is paramount.",
  "Enter your password to continue",
  "Password: at least 8 characters",
  "Password: 8-20 characters",
  "Password: required",
  "Password: sent separately",
  "Send the password to ann88@example.com",
  "1Password is offline",
  "Password: ********",
  "Username:\nPassword:\nLogin",
  "Reset your password: https://example.com/reset?token=Xk7Qp9Lm2Zt4Rb8AcD",
  "[sudo] password for ann:\nReading package lists",
  "Your one-time password is 482913",
  "Your passcode is 482913",
  "Boarding pass: 14C, gate B22",
  "First pass: collect names",
  "--- PASS: TestLogin (0.01s)",
  "The secret is butter",
  "password: string;",
  "password?: string | null",
  "password: z.string().min(8),",
  "password: req.body.password",
  "password: hashedPassword",
  "const password = entered;",
  "self.password = value",
  "connect(user=name, password=typed)",
  "password = input('Password: ')",
  'log("password: " + typed + "!")',
  'if (password === "") return;',
  '<input type="password" name="field1">',
  'type={isHidden ? "password" : "text"}',
  '"password": "Enter your password"',
  "DB_PASSWORD=",
  "DB_PASSWORD=\nDB_HOST=db1.example.com",
  "DB_PASSWORD=${DB_PASSWORD}",
  "password: ${{ secrets.DB }}",
  "API_KEY=<your key>",
  "PWD=/home/ann",
  "postgres://user:password@host/db",
  "https://example.com:8443/@ann",
  "mailto:ann88@example.com",
  "from:ann88@example.com has:attachment",
  "docker run -u 1000:1000 -p 8080:80 shop",
  "WIFI:T:nopass;S:Cafe;P:;;",
])("saves %j, which only mentions one", (text) =>
  expect(looksSecret(text)).toBe(false),
);

test.each([
  "Track your parcel: https://shop.example.com/track?token=Xk7Qp9Lm2Zt4Rb8AcD",
  "See shop.example.com/t?id=1&access_token=Xk7Qp9Lm2Zt4Rb8AcD today",
  `The photo: https://files.example.com/a.jpg?X-Amz-Credential=AKIA${"Q7".repeat(8)}%2F2027`,
  "Join the meeting\nhttps://meet.example.com/j/81234567890?pwd=Xk7Qp9Lm2Zt4Rb8AcD.1\nMeeting ID: 812 3456 7890\nPasscode: 481920",
  "Meeting ID: 212 345 678 901\nPasscode: aB3xY7zQ",
  "Meeting number: 2550 123 4567\nPassword: Xk7Qp9Lm2Zt",
])("saves the invitation or signed link %j", (text) =>
  expect(looksSecret(text)).toBe(false),
);

test.each(
  PASSWORD.source.split(/\|(?![^(]*\))/).filter((name) => !/[([]/.test(name)),
)("%s labels a password, in either case", (name) => {
  for (const spelling of [name, name.toUpperCase()])
    expect(looksSecret(`${spelling}: sunshine`)).toBe(true);
});
